import { useEffect } from "react";

import { useServices } from "../../../services/useServices";
import { type SignalKind, SIGNALS } from "../core/signals";
import { useSendMessage } from "./useSendMessage";

/** A signal never waits for a fix: without one, it is sent without a position. */
export function useSendSignal(tourId: string): (kind: SignalKind) => void {
  const { adapters, location } = useServices();
  const sendMessage = useSendMessage(tourId);

  // Keeps the fix recent for a rider who has not joined the ride.
  useEffect(() => location.subscribe("foreground", () => {}), [location]);

  return (kind) => {
    const fix = location.getRecentFix();
    sendMessage({
      kind,
      text: SIGNALS[kind].label,
      position: fix && { lat: fix.lat, lon: fix.lon },
    });
    adapters.haptics.playTap();
  };
}
