import { useEffect } from "react";

import { useServices } from "../../../services/useServices";
import { getRideSession } from "../rideSession";

/**
 * For the root layout. Swiping the app away on Android unmounts React, but the foreground services
 * keep the process alive, so location and voice would stay shared without any control for them.
 * plugins/withRetainedActivity keeps Back and configuration changes from unmounting React.
 */
export function useLeaveRideOnUnmount(): void {
  const { session } = useServices();

  useEffect(() => {
    return () => {
      const state = session.store.getState();
      if (state.status !== "signedIn") return;
      getRideSession(state.account).leaveRideWithNotice("You’ve left the ride.");
    };
  }, [session]);
}
