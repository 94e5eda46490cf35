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
import { useAccount } from "../../../services/useAccount";
import { useUnitSystem } from "../../../services/useServices";
import { SIGNALS } from "../../chat/core/signals";
import { matchToRoute } from "../../guidance/core/routeMatching";
import type { ActiveRide } from "../activeRide";
import { GAP_OPEN_DISTANCE_M } from "../core/gapDetector";
import type { MapFocus } from "../core/mapFocus";
import { formatGap } from "../core/riders";
import type { RideNotice } from "../rideNotices";
import type { RideTracker } from "../rideTracker";

const APPEARANCES = { ...SIGNALS, gap: { icon: UnfoldHorizontal, tone: "warning" } } as const;
const BORDER_CLASS_NAMES = { warning: "border-warning", danger: "border-danger" };

function getDetail({ kind }: RideNotice, gap: string | null, unitSystem: UnitSystem): string {
  if (kind !== "gap") return gap === null ? "Show on map" : `${gap} · Show on map`;
  return `More than ${joinQuantity(formatDistance(GAP_OPEN_DISTANCE_M, unitSystem))} to the next rider`;
}

function getFocus({ kind, coordinate, userId }: RideNotice): MapFocus {
  if (kind === "gap") return { kind: "group" };
  return coordinate ? { kind: "signal", signal: { kind, coordinate } } : { kind: "rider", userId };
}

/** Measures to the signal's coordinate, because the sender's last position can be minutes old. */
function useSignalGap(
  { store, route }: RideTracker,
  notice: RideNotice | undefined,
): string | null {
  const { userId: ownUserId } = useAccount();
  const unitSystem = useUnitSystem();
  return useStore(store, ({ riders }) => {
    if (!notice?.coordinate) return null;
    const senderMatch = riders.get(notice.userId)?.match;
    const match = matchToRoute(route, { ...notice.coordinate, heading: null }, senderMatch);
    return match.isOnRoute ? formatGap({ match }, riders.get(ownUserId), unitSystem) : "Off route";
  });
}

interface NoticeBannerProps {
  ride: ActiveRide;
  onFocusChange: (focus: MapFocus) => void;
}

/** One notice at a time leaves room for the map: a call for help, or else the latest. */
export function NoticeBanner({
  ride: { notices, tracker },
  onFocusChange,
}: NoticeBannerProps): ReactNode {
  const unitSystem = useUnitSystem();
  const notice = useStore(
    notices.store,
    (state) => state.notices.find(({ kind }) => kind === "need_help") ?? state.notices.at(-1),
  );
  const gap = useSignalGap(tracker, notice);
  if (notice === undefined) return null;

  const { icon, tone } = APPEARANCES[notice.kind];
  const { className, color } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="assertive"
      className={`rounded-card border ${BORDER_CLASS_NAMES[tone]} ${className}`}
    >
      <View className="flex-row items-center">
        <Touchable
          onPress={() => onFocusChange(getFocus(notice))}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4"
        >
          <Icon icon={icon} color={color} size={28} />
          <View className="flex-1">
            <Text variant="cardTitle" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
              {notice.text}
            </Text>
            <Text
              variant="secondary"
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
            >
              {getDetail(notice, gap, unitSystem)}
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
      {notice.kind === "need_help" && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          className="-mt-2 pb-2.5 pl-14 pr-2"
        >
          Byway doesn’t call emergency services.
        </Text>
      )}
    </View>
  );
}
