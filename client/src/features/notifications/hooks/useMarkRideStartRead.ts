import { useEffect } from "react";

import { useMarkReadMutation } from "../queries";

/** Marks the tour's `tour_started` entry read on mount. */
export function useMarkRideStartRead(tourId: string): void {
  const { mutate: markRead } = useMarkReadMutation();
  useEffect(() => markRead({ type: "tour_started", targetId: tourId }), [markRead, tourId]);
}
