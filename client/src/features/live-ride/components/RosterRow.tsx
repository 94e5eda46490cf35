import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { TourMemberResponse } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useAccount } from "../../../services/useAccount";
import { useUnitSystem } from "../../../services/useServices";
import type { ColorName } from "../../../theme/colors";
import { RiderVoiceState } from "../../voice/components/RiderVoiceState";
import { useIsSpeaking } from "../../voice/hooks/useVoice";
import type { ActiveRide } from "../activeRide";
import { formatGap, formatPositionAge, getRiderActivity, type TrackedRider } from "../core/riders";
import { useIsRideOffline } from "../hooks/useRide";

interface Status {
  label: string;
  color: ColorName;
}

const STATUS_BY_ACTIVITY = {
  riding: { label: "Riding", color: "accent-text" },
  stopped: { label: "Stopped", color: "muted" },
  offRoute: { label: "Off route", color: "warning-text" },
} as const;

function describeStatus(
  rider: TrackedRider | undefined,
  now: number,
  isViewerOffline: boolean,
): Status {
  if (rider === undefined) return { label: "Not sharing a position", color: "muted" };
  const activity = getRiderActivity(rider, now);
  if (activity !== "noSignal") return STATUS_BY_ACTIVITY[activity];
  const age = formatPositionAge(rider.position, now);
  // While this phone is offline, an old position says nothing about the other rider's signal.
  return isViewerOffline
    ? { label: `Unknown · ${age}`, color: "muted" }
    : { label: `No signal · ${age}`, color: "danger-text" };
}

interface RosterRowProps {
  ride: ActiveRide;
  member: TourMemberResponse;
  onShowRider: (userId: string) => void;
}

export const RosterRow = memo(function RosterRow({
  ride,
  member: { userId, user, role, joinOrder },
  onShowRider,
}: RosterRowProps): ReactNode {
  const { userId: ownUserId } = useAccount();
  const unitSystem = useUnitSystem();
  const isViewerOffline = useIsRideOffline(ride);
  const isSpeaking = useIsSpeaking(userId);
  const { label, color, gap, hasPosition } = useStore(
    ride.tracker.store,
    useShallow(({ riders, now }) => ({
      ...describeStatus(riders.get(userId), now, isViewerOffline),
      gap: formatGap(riders.get(userId), riders.get(ownUserId), unitSystem),
      hasPosition: riders.has(userId),
    })),
  );

  return (
    <View className="flex-row items-center gap-2 px-4">
      <Touchable
        disabled={!hasPosition}
        onPress={() => onShowRider(userId)}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2"
      >
        <Avatar rider={user} joinOrder={joinOrder} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text
              variant="cardTitle"
              color={isSpeaking ? "accent-text" : "foreground"}
              numberOfLines={1}
              maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              className="shrink"
            >
              {user.nickname}
            </Text>
            {role === "host" && (
              <Text variant="caption" weight="semibold" color="muted">
                Host
              </Text>
            )}
          </View>
          <Text variant="secondary" weight="medium" color={color}>
            {label}
          </Text>
        </View>
      </Touchable>
      <RiderVoiceState rider={user} isViewerHost={ride.tour.hostId === ownUserId} />
      <Text
        weight="semibold"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        className="w-[68px] text-right"
      >
        {userId === ownUserId ? "You" : gap}
      </Text>
    </View>
  );
});
