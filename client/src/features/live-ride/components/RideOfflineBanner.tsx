import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { Banner } from "../../../components/Banner";
import { isSignal } from "../../chat/core/signals";
import { useOutboxMessages } from "../../outbox/hooks/useOutbox";
import type { ActiveRide } from "../activeRide";
import { useIsRideOffline } from "../hooks/useRide";

/** Hidden while a signal is queued, whose own banner reports the missing connection. */
export function RideOfflineBanner({ ride }: { ride: ActiveRide }): ReactNode {
  const isOffline = useIsRideOffline(ride);
  const hasQueuedSignal = useOutboxMessages(ride.tour.id).some(
    ({ content, rejectionReason }) => isSignal(content) && rejectionReason === undefined,
  );
  if (!isOffline || hasQueuedSignal) return null;
  return <Banner tone="warning" icon={WifiOff} message="Offline · positions are paused" />;
}
