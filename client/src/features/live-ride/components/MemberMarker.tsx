import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { TourMemberResponse } from "../../../api/generated";
import { MapMarker } from "../../../components/map/MapMarker";
import { Text } from "../../../components/Text";
import { getInitial } from "../../../core/text";
import { getRiderColor } from "../../../theme/riderColors";
import { useThemeColors } from "../../../theme/useThemeColors";
import { useIsSpeaking } from "../../voice/hooks/useVoice";
import type { MapFocus } from "../core/mapFocus";
import { formatPositionAge, isPositionStale } from "../core/riders";
import type { RideTracker } from "../rideTracker";

interface MemberMarkerProps {
  tracker: RideTracker;
  member: TourMemberResponse;
  onFocusChange: (focus: MapFocus) => void;
}

export const MemberMarker = memo(function MemberMarker({
  tracker,
  member: { userId, user, joinOrder },
  onFocusChange,
}: MemberMarkerProps): ReactNode {
  const colors = useThemeColors();
  const isSpeaking = useIsSpeaking(userId);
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
  return (
    <MapMarker
      coordinate={position}
      appearanceKey={description}
      accessibilityLabel={description}
      zIndex={isStale ? 4 : 5}
      onPress={() => onFocusChange({ kind: "rider", userId })}
    >
      {/* The top padding equals the label's height, which centers the disc on the position. */}
      <View className="items-center pt-6">
        <View className="h-[52px] w-[52px] items-center justify-center">
          {isSpeaking && <View className="absolute inset-0 rounded-full bg-accent opacity-30" />}
          {isSpeaking && <View className="absolute inset-1 rounded-full bg-accent" />}
          <View
            testID="marker-disc"
            className="h-9 w-9 items-center justify-center rounded-full border-[3px]"
            style={{ backgroundColor: fill, borderColor: colors[isStale ? "muted" : "on-dark"] }}
          >
            <Text
              weight="bold"
              color={isStale ? "foreground" : "on-accent"}
              allowFontScaling={false}
            >
              {getInitial(user.nickname)}
            </Text>
          </View>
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
    </MapMarker>
  );
});
