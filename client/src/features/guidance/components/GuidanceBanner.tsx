import type { LucideIcon } from "lucide-react-native";
import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import Flag from "lucide-react-native/icons/flag";
import MapPin from "lucide-react-native/icons/map-pin";
import Merge from "lucide-react-native/icons/merge";
import Navigation2 from "lucide-react-native/icons/navigation-2";
import RefreshCcwDot from "lucide-react-native/icons/refresh-ccw-dot";
import Satellite from "lucide-react-native/icons/satellite";
import Ship from "lucide-react-native/icons/ship";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";

import type { ManeuverKind } from "../../../api/generated";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import type { Guidance } from "../core/guidance";
import { GuidanceCard } from "./GuidanceCard";

const IMMEDIATE_TURN_DISTANCE_M = 15;

const ICON_BY_MANEUVER_KIND: Record<ManeuverKind, LucideIcon> = {
  depart: ArrowUp,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  sharp_left: ArrowDownLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  sharp_right: ArrowDownRight,
  u_turn: Undo2,
  merge: Merge,
  roundabout: RefreshCcwDot,
  ferry: Ship,
  arrive: MapPin,
};

interface GuidanceBannerProps {
  guidance: Guidance | null;
  /** Without a heading, an arrow points as it would on the map, where north is up. */
  heading: number | null;
  destinationName: string;
}

export function GuidanceBanner({
  guidance,
  heading,
  destinationName,
}: GuidanceBannerProps): ReactNode {
  const unitSystem = useUnitSystem();
  if (guidance === null) {
    return (
      <GuidanceCard
        appearance="neutral"
        icon={Satellite}
        headline="Finding you…"
        detail="Waiting for a GPS fix"
      />
    );
  }
  if (guidance.phase === "arrived") {
    return (
      <GuidanceCard
        appearance="guiding"
        icon={Flag}
        headline="You’ve arrived"
        detail={destinationName}
      />
    );
  }
  if (guidance.phase === "wrongWay") {
    return (
      <GuidanceCard
        appearance="warning"
        icon={Undo2}
        headline="Turn around"
        detail="The route goes the other way"
      />
    );
  }

  const distance = joinQuantity(formatDistance(guidance.distanceM, unitSystem));
  if (guidance.phase === "onRoute") {
    const { kind, instruction } = guidance.turn;
    return (
      <GuidanceCard
        appearance="guiding"
        icon={ICON_BY_MANEUVER_KIND[kind]}
        headline={guidance.distanceM < IMMEDIATE_TURN_DISTANCE_M ? "Now" : distance}
        detail={instruction}
      />
    );
  }

  const arrow = {
    icon: Navigation2,
    iconRotationDegrees: guidance.directionDegrees - (heading ?? 0),
  };
  return guidance.phase === "offRoute" ? (
    <GuidanceCard
      {...arrow}
      appearance="warning"
      headline="Off route"
      detail={`The route is ${distance} away`}
    />
  ) : (
    <GuidanceCard
      {...arrow}
      appearance="neutral"
      headline={distance}
      detail="To the meeting point"
    />
  );
}
