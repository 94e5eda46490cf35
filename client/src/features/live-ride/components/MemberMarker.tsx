import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { TourMemberResponse } from "../../../api/generated";
import { MapMarker } from "../../../components/map/MapMarker";
import { Text } from "../../../components/Text";
import type { Coordinate } from "../../../core/geometry";
import { getInitial } from "../../../core/text";
import { getRiderColor } from "../../../theme/riderColors";
import { useThemeColors } from "../../../theme/useThemeColors";
import { useIsSpeaking } from "../../voice/hooks/useVoice";
import type { MapFocus } from "../core/mapFocus";
import type { LabelSide } from "../core/markerSelection";
import { formatPositionAge, isPositionStale } from "../core/riders";
import { useLabelSide } from "../hooks/useLabelSide";
import type { RideTracker } from "../rideTracker";

interface LabeledDiscProps {
  label: string;
  labelSide: LabelSide;
  isStale: boolean;
  isSpeaking: boolean;
  children: ReactNode;
}

/** The padding equals the label's height, which centers the disc on the position. */
function LabeledDisc({
  label,
  labelSide,
  isStale,
  isSpeaking,
  children,
}: LabeledDiscProps): ReactNode {
  return (
    <View className={`items-center ${labelSide === "below" ? "pt-6" : "flex-col-reverse pb-6"}`}>
      <View className="h-[52px] w-[52px] items-center justify-center">
        {isSpeaking && <View className="absolute inset-0 rounded-full bg-accent opacity-30" />}
        {isSpeaking && <View className="absolute inset-1 rounded-full bg-accent" />}
        {children}
      </View>
      <View className="h-6 justify-center rounded-full border border-border bg-surface px-2">
        <Text
          variant="caption"
          weight="semibold"
          color={isStale ? "muted" : "foreground"}
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

interface MemberMarkerProps {
  tracker: RideTracker;
  member: TourMemberResponse;
  hasRoomForLabel: boolean;
  signalCoordinate: Coordinate | null;
  onFocusChange: (focus: MapFocus) => void;
}

export const MemberMarker = memo(function MemberMarker({
  tracker,
  member: { userId, user, joinOrder },
  hasRoomForLabel,
  signalCoordinate,
  onFocusChange,
}: MemberMarkerProps): ReactNode {
  const colors = useThemeColors();
  const isSpeaking = useIsSpeaking(userId);
  const labelSide = useLabelSide(tracker, userId, signalCoordinate);
  const marker = useStore(
    tracker.store,
    useShallow(({ riders, now }) => {
      const position = riders.get(userId)?.position;
      if (position === undefined) return null;
      return {
        position,
        age: formatPositionAge(position, now),
        isStale: isPositionStale(position, now),
      };
    }),
  );
  if (marker === null) return null;

  const { position, age, isStale } = marker;
  const label = `${user.nickname} · ${age}`;
  const description = isSpeaking ? `${label} · speaking` : label;
  const fill = isStale ? colors["route-dimmed"] : getRiderColor(joinOrder ?? 0).fill;
  const isLabeled = hasRoomForLabel || isSpeaking;
  const disc = (
    <View
      testID="marker-disc"
      className={`items-center justify-center rounded-full ${isLabeled ? "h-9 w-9 border-[3px]" : "h-6 w-6 border-2"}`}
      style={{ backgroundColor: fill, borderColor: colors[isStale ? "muted" : "on-dark"] }}
    >
      <Text
        variant={isLabeled ? "body" : "caption"}
        weight="bold"
        color={isStale ? "foreground" : "on-accent"}
        allowFontScaling={false}
      >
        {getInitial(user.nickname)}
      </Text>
    </View>
  );
  return (
    <MapMarker
      coordinate={position}
      appearanceKey={isLabeled ? `${description} ${labelSide}` : fill}
      accessibilityLabel={description}
      zIndex={isLabeled ? 5 : 4}
      onPress={() => onFocusChange({ kind: "rider", userId })}
    >
      {isLabeled ? (
        <LabeledDisc label={label} labelSide={labelSide} isStale={isStale} isSpeaking={isSpeaking}>
          {disc}
        </LabeledDisc>
      ) : (
        disc
      )}
    </MapMarker>
  );
});
