import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Figure } from "../../../components/Figure";
import { formatTimeOfDay } from "../../../core/dates";
import { formatDistance, formatSpeed } from "../../../core/quantities";
import { useAccount } from "../../../services/useAccount";
import { useUnitSystem } from "../../../services/useServices";
import { calculateRemainingDurationS } from "../../guidance/core/guidance";
import type { RideTracker } from "../rideTracker";

/** In a tunnel, the last speed must not stay on screen. */
const MAX_SPEED_AGE_MS = 10_000;

export function RideFigures({ tracker: { store, route } }: { tracker: RideTracker }): ReactNode {
  const { userId } = useAccount();
  const unitSystem = useUnitSystem();
  const rider = useStore(store, ({ riders }) => riders.get(userId));
  const now = useStore(store, (state) => state.now);

  const speed = formatSpeed(rider?.position.speedMps ?? 0, unitSystem);
  const hasSpeed = rider !== undefined && now - rider.position.ts <= MAX_SPEED_AGE_MS;
  const progressM = rider?.match.progressM ?? 0;
  const arrivalTime = now + calculateRemainingDurationS(route, progressM) * 1000;
  return (
    <View className="flex-row px-1">
      <Figure
        size="large"
        className="flex-1"
        label="Speed"
        value={hasSpeed ? speed.value : "–"}
        unit={speed.unit}
      />
      <Figure
        size="large"
        className="flex-1"
        label="To go"
        {...formatDistance(route.lengthM - progressM, unitSystem)}
      />
      <Figure
        size="large"
        className="flex-1 items-end"
        label="Arrival"
        value={rider ? formatTimeOfDay(arrivalTime) : "–:–"}
      />
    </View>
  );
}
