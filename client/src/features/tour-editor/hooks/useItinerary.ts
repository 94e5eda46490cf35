import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { MESSAGE_BY_ERROR_CODE } from "../../../api/errorMessages";
import { showToast } from "../../../components/overlays/toasts";
import { useAdapters } from "../../../services/useServices";
import {
  appendWaypoint,
  type ChosenPoint,
  type DraftWaypoint,
  MAX_WAYPOINT_COUNT,
  type NamedWaypoint,
} from "../core/waypoints";
import { useNamedWaypoints } from "../queries";

export interface Itinerary {
  waypoints: NamedWaypoint[];
  isChanged: boolean;
  /** Returns whether another waypoint fits, and tells the rider the limit if not. */
  checkWaypointLimit: () => boolean;
  addWaypoint: (point: ChosenPoint) => void;
  replaceWaypoint: (id: string, point: ChosenPoint) => void;
  removeWaypoint: (id: string) => void;
  moveWaypoint: (fromIndex: number, toIndex: number) => void;
  reverseWaypoints: () => void;
}

export function useItinerary(initialPoints: readonly ChosenPoint[]): Itinerary {
  const { createUuid, haptics } = useAdapters();
  const createDraft = ({ name, lat, lon }: ChosenPoint): DraftWaypoint => ({
    id: createUuid(),
    name,
    lat,
    lon,
  });
  const [initialDrafts] = useState(() => initialPoints.map(createDraft));
  const [drafts, setDrafts] = useState(initialDrafts);
  const waypoints = useNamedWaypoints(drafts);

  function checkWaypointLimit(): boolean {
    if (drafts.length < MAX_WAYPOINT_COUNT) return true;
    haptics.playWarning();
    showToast("info", MESSAGE_BY_ERROR_CODE.waypoint_limit_exceeded);
    return false;
  }

  function addWaypoint(point: ChosenPoint): void {
    if (!checkWaypointLimit()) return;
    haptics.playTap();
    setDrafts(appendWaypoint(drafts, createDraft(point)));
  }

  return {
    waypoints,
    isChanged: drafts !== initialDrafts && drafts.length > 0,
    checkWaypointLimit,
    addWaypoint,
    replaceWaypoint: (id, point) =>
      setDrafts(drafts.map((draft) => (draft.id === id ? createDraft(point) : draft))),
    removeWaypoint: (id) => setDrafts(drafts.filter((draft) => draft.id !== id)),
    moveWaypoint: (fromIndex, toIndex) => setDrafts(reorderItems(drafts, fromIndex, toIndex)),
    reverseWaypoints: () => setDrafts([...drafts].reverse()),
  };
}
