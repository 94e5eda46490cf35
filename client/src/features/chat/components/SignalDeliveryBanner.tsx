import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { type Tone, TONES } from "../../../components/tones";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsOnline } from "../../../services/useServices";
import { compareNewestFirst, getMessageTime } from "../core/history";
import { isSignal, SIGNALS, SENDER_EMERGENCY_NOTE } from "../core/signals";
import type { TimelineMessage } from "../core/timeline";
import { useTimeline } from "../hooks/useTimeline";
import { useMessageHistoryQuery } from "../queries";

const CONFIRMATION_DURATION_MS = 10_000;
const REFRESH_INTERVAL_MS = 2000;

function describeDelivery(
  signal: TimelineMessage,
  isOnline: boolean,
): { status: string; detail?: string; tone: Tone } {
  switch (signal.deliveryStatus) {
    case "sent":
      return { status: "Sent to the group", tone: "accent" };
    case "queued":
      return isOnline
        ? { status: "Sending…", tone: "warning" }
        : { status: "Not sent yet", detail: "waiting for connection", tone: "danger" };
    case "rejected":
      return { status: "Not sent", detail: "open Chat to retry", tone: "danger" };
  }
}

/** The rider's own latest signal: until it is sent, and briefly afterwards. */
export function SignalDeliveryBanner({ tourId }: { tourId: string }): ReactNode {
  const isOnline = useIsOnline();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const entries = useTimeline(tourId, useMessageHistoryQuery(tourId).data);

  // The timeline keeps a refused signal after newer ones that were sent.
  const [signal] = entries
    .filter(isSignal)
    .filter((entry) => entry.isOwn)
    .sort(compareNewestFirst);
  if (signal === undefined) return null;
  const isExpired = now - getMessageTime(signal) > CONFIRMATION_DURATION_MS;
  if (signal.deliveryStatus === "sent" && isExpired) return null;

  const { label, icon } = SIGNALS[signal.kind];
  const { status, detail, tone } = describeDelivery(signal, isOnline);
  const { className, color } = TONES[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-control px-4 py-2.5 ${className}`}
    >
      <Icon icon={icon} color={color} size={28} />
      <View className="flex-1">
        <Text variant="subheading" color={color}>
          {status}
        </Text>
        <Text weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {detail ? `${label} · ${detail}` : label}
        </Text>
        {signal.kind === "need_help" && (
          <Text variant="secondary" weight="medium" numberOfLines={1} adjustsFontSizeToFit>
            {SENDER_EMERGENCY_NOTE}
          </Text>
        )}
      </View>
    </View>
  );
}
