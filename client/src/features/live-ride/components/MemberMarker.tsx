import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { MapMarker } from "../../../components/map/MapMarker";
import { Text } from "../../../components/Text";
import { getInitial } from "../../../core/text";
import { getRiderColor } from "../../../theme/riderColors";
import { useThemeColors } from "../../../theme/useThemeColors";
import type { LabelPlacement } from "../core/labelLayout";
import type { MapFocus } from "../core/mapFocus";
import type { MemberMarkerState } from "../hooks/useMemberMarkerStates";
import { MemberLabel } from "./MemberLabel";

interface MemberMarkerProps extends MemberMarkerState {
  /** Undefined when the label has no room. */
  labelPlacement: LabelPlacement | undefined;
  onFocusChange: (focus: MapFocus) => void;
}

/** Memoized, so that one rider's position does not render the markers of the others. */
export const MemberMarker = memo(function MemberMarker({
  member: { userId, user, joinOrder },
  lat,
  lon,
  label,
  isFocused,
  isSpeaking,
  staleAge,
  labelPlacement,
  onFocusChange,
}: MemberMarkerProps): ReactNode {
  const colors = useThemeColors();
  const isStale = staleAge !== null;
  const fill = isStale ? colors.inactive : getRiderColor(joinOrder ?? 0).fill;
  const initial = getInitial(user.nickname);
  const isLarge = labelPlacement !== undefined || isFocused || isSpeaking;
  const ageBadgeText = labelPlacement === undefined ? staleAge : null;
  return (
    <>
      <MapMarker
        coordinate={{ lat, lon }}
        appearanceKey={`${initial} ${fill} ${isLarge} ${isSpeaking} ${ageBadgeText}`}
        accessibilityLabel={isSpeaking ? `${label} · speaking` : label}
        zIndex={isFocused || isSpeaking ? 5 : 4}
        onPress={() => onFocusChange({ kind: "rider", userId })}
      >
        <View className="h-[52px] w-[52px] items-center justify-center">
          {isSpeaking && <View className="absolute inset-0 rounded-full bg-accent opacity-30" />}
          {isSpeaking && <View className="absolute inset-1 rounded-full bg-accent" />}
          <View
            testID="marker-disc"
            className={`items-center justify-center rounded-full ${isLarge ? "h-9 w-9 border-[3px]" : "h-6 w-6 border-2"}`}
            style={{ backgroundColor: fill, borderColor: colors[isStale ? "muted" : "on-dark"] }}
          >
            <Text
              variant={isLarge ? "body" : "caption"}
              weight="bold"
              color={isStale ? "foreground" : "on-accent"}
              allowFontScaling={false}
            >
              {initial}
            </Text>
          </View>
          {ageBadgeText !== null && (
            <View className="absolute left-0 top-0 rounded-full border border-inactive bg-surface px-1">
              <Text
                weight="semibold"
                allowFontScaling={false}
                numberOfLines={1}
                style={{ fontSize: 12, lineHeight: 14 }}
              >
                {ageBadgeText}
              </Text>
            </View>
          )}
        </View>
      </MapMarker>
      {labelPlacement && (
        <MemberLabel
          coordinate={{ lat, lon }}
          text={label}
          placement={labelPlacement}
          color={fill}
        />
      )}
    </>
  );
});
