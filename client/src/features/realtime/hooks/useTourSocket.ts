import { useEffect, useEffectEvent } from "react";

import type { ServerFrame } from "../../../api/generated";
import { useAccount } from "../../../services/useAccount";
import type { FrameListener } from "../tourSocket";
import { getTourSocketPool } from "../tourSocketPool";

interface TourSocketOptions {
  /** Only joined members may connect. */
  isEnabled?: boolean;
  onFrame?: FrameListener;
}

/** Holds the tour's socket while mounted, which keeps the tour's queries up to date. */
export function useTourSocket(
  tourId: string,
  { isEnabled = true, onFrame }: TourSocketOptions = {},
): void {
  const account = useAccount();
  const handleFrame = useEffectEvent((frame: ServerFrame) => onFrame?.(frame));

  useEffect(() => {
    if (!isEnabled) return;
    const { socket, release } = getTourSocketPool(account).acquireSocket(tourId);
    const unsubscribe = socket.subscribe((frame) => handleFrame(frame));
    return () => {
      unsubscribe();
      release();
    };
  }, [account, tourId, isEnabled]);
}
