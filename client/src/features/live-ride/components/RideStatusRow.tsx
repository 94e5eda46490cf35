import LogOut from "lucide-react-native/icons/log-out";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourMemberResponse } from "../../../api/generated";
import { Icon } from "../../../components/Icon";
import { Text, type TextProps } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { useRecorderState } from "../../recording/hooks/useRecorder";
import type { ActiveRide } from "../activeRide";
import { useLeaveConfirmation } from "../hooks/useLeaveConfirmation";
import { useLiveCountLabel } from "../hooks/useLiveCountLabel";

const PILL_CLASS_NAME =
  "min-h-11 shrink flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3";

/** Shrinks to keep the pills in one row, because a second row would cover the map. */
function PillLabel(textProps: TextProps): ReactNode {
  return (
    <Text
      variant="secondary"
      weight="semibold"
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
    />
  );
}

function RecordedDistance(): ReactNode {
  const unitSystem = useUnitSystem();
  const recording = useRecorderState((state) => state.recording);
  if (recording === null) return null;

  const { isPaused } = recording.header;
  const distance = joinQuantity(formatDistance(recording.totals.distanceM, unitSystem));
  return (
    <View
      accessible
      accessibilityLabel={isPaused ? "Recording paused" : `Recorded ${distance}`}
      className={PILL_CLASS_NAME}
    >
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      <PillLabel>{isPaused ? "Paused" : distance}</PillLabel>
    </View>
  );
}

function LeaveRideButton(): ReactNode {
  const confirmLeaving = useLeaveConfirmation();
  return (
    <Touchable onPress={confirmLeaving} className={`ml-auto ${PILL_CLASS_NAME}`}>
      <Icon icon={LogOut} color="danger-text" size={16} />
      <PillLabel color="danger-text">Leave ride</PillLabel>
    </Touchable>
  );
}

interface RideStatusRowProps {
  ride: ActiveRide;
  members: readonly TourMemberResponse[];
  onOpenRoster: () => void;
}

export function RideStatusRow({ ride, members, onOpenRoster }: RideStatusRowProps): ReactNode {
  const liveCountLabel = useLiveCountLabel(ride, members);
  return (
    <View className="flex-row gap-1.5">
      <Touchable onPress={onOpenRoster} className={PILL_CLASS_NAME}>
        <Icon icon={Users} size={16} />
        <PillLabel>{liveCountLabel}</PillLabel>
      </Touchable>
      <RecordedDistance />
      <LeaveRideButton />
    </View>
  );
}
