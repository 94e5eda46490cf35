import { useState } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import type { Coordinate } from "../../../core/geometry";
import type { MapViewport } from "../../../ports/Map";
import { useAccount } from "../../../services/useAccount";
import { convertToPlane } from "../../guidance/core/projection";
import type { ActiveRide } from "../activeRide";
import { listMapControlCircles } from "../components/MapControls";
import { type Circle, layOutLabels, type PlacementById, type Point } from "../core/labelLayout";
import { estimateLabelWidth } from "../core/labelWidth";
import type { MapFocus } from "../core/mapFocus";
import type { MemberMarkerState } from "./useMemberMarkerStates";

/** In points, without a marker's translucent halo. */
const RADIUS_BY_MARKER_KIND = { member: 18, own: 22, signal: 21, waypoint: 14 };

function compareLabelPriority(first: MemberMarkerState, second: MemberMarkerState): number {
  return (
    Number(second.isFocused) - Number(first.isFocused) ||
    Number(second.isSpeaking) - Number(first.isSpeaking) ||
    Number(second.staleAge !== null) - Number(first.staleAge !== null) ||
    Number(second.isFirstOrLast) - Number(first.isFirstOrLast)
  );
}

function convertToPoint({ center, metersPerPoint }: MapViewport, coordinate: Coordinate): Point {
  const { x, y } = convertToPlane(center, coordinate);
  return { x: x / metersPerPoint, y: -y / metersPerPoint };
}

/** Where each member's label has room, by user id. Empty until the map reports its `viewport`. */
export function useLabelPlacements(
  { tracker, tour }: ActiveRide,
  markers: readonly MemberMarkerState[],
  focus: MapFocus,
  viewport: MapViewport | null,
): PlacementById {
  const { userId } = useAccount();
  const ownPosition = useStore(tracker.store, ({ riders }) => riders.get(userId)?.position);
  const [previousPlacements, setPreviousPlacements] = useState<PlacementById>(new Map());
  if (viewport === null) return previousPlacements;

  const buildCircle = (kind: keyof typeof RADIUS_BY_MARKER_KIND, center: Coordinate): Circle => ({
    ...convertToPoint(viewport, center),
    radius: RADIUS_BY_MARKER_KIND[kind],
  });
  const obstacles = [
    ...markers.map((marker) => buildCircle("member", marker)),
    ...tour.waypoints.map((waypoint) => buildCircle("waypoint", waypoint)),
    ...listMapControlCircles(viewport),
  ];
  if (ownPosition) obstacles.push(buildCircle("own", ownPosition));
  if (focus.kind === "signal") obstacles.push(buildCircle("signal", focus.signal.coordinate));
  const labels = [...markers].sort(compareLabelPriority).map((marker) => ({
    id: marker.member.userId,
    anchor: convertToPoint(viewport, marker),
    width: estimateLabelWidth(marker.label),
  }));

  const placements = layOutLabels({ labels, obstacles, area: viewport }, previousPlacements);
  if (!shallow(placements, previousPlacements)) setPreviousPlacements(placements);
  return placements;
}
