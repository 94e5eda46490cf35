import UnfoldHorizontal from "lucide-react-native/icons/unfold-horizontal";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { TONES } from "../../../components/tones";
import { Touchable } from "../../../components/Touchable";
import { formatDistance, joinQuantity, type UnitSystem } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { EMERGENCY_NOTE, SIGNALS } from "../../chat/core/signals";
import { GAP_OPEN_DISTANCE_M } from "../core/gapDetector";
import type { MapFocus } from "../core/mapFocus";
import type { RideNotice, RideNotices } from "../rideNotices";

const APPEARANCES = { ...SIGNALS, gap: { icon: UnfoldHorizontal, tone: "warning" } } as const;
const BORDER_CLASS_NAMES = { warning: "border-warning", danger: "border-danger" };

function getDetail({ kind }: RideNotice, unitSystem: UnitSystem): string {
  if (kind === "need_help") return EMERGENCY_NOTE;
  if (kind !== "gap") return "Show on map";
  return `More than ${joinQuantity(formatDistance(GAP_OPEN_DISTANCE_M, unitSystem))} to the next rider`;
}

function getFocus({ kind, coordinate, userId }: RideNotice): MapFocus {
  if (kind === "gap") return { kind: "group" };
  return coordinate ? { kind: "signal", coordinate } : { kind: "rider", userId };
}

interface NoticeBannerProps {
  notices: RideNotices;
  onFocusChange: (focus: MapFocus) => void;
}

/** One notice at a time leaves room for the map: a call for help, or else the latest. */
export function NoticeBanner({ notices, onFocusChange }: NoticeBannerProps): ReactNode {
  const unitSystem = useUnitSystem();
  const notice = useStore(
    notices.store,
    (state) => state.notices.find(({ kind }) => kind === "need_help") ?? state.notices.at(-1),
  );
  if (notice === undefined) return null;

  const { icon, tone } = APPEARANCES[notice.kind];
  const { className, color } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="assertive"
      className={`flex-row items-center rounded-card border ${BORDER_CLASS_NAMES[tone]} ${className}`}
    >
      <Touchable
        onPress={() => onFocusChange(getFocus(notice))}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4"
      >
        <Icon icon={icon} color={color} size={28} />
        <View className="flex-1">
          <Text variant="cardTitle">{notice.text}</Text>
          <Text
            variant="secondary"
            weight="medium"
            color={color}
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {getDetail(notice, unitSystem)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        variant="plain"
        size="glove"
        accessibilityLabel="Dismiss"
        onPress={() => notices.dismissNotice(notice)}
      />
    </View>
  );
}
