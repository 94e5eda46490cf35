import { router } from "expo-router";
import { useStore } from "zustand";

import type { TourResponse } from "../../../api/generated";
import { showErrorToast } from "../../../components/overlays/toasts";
import { useAccount } from "../../../services/useAccount";
import { useIsOnline } from "../../../services/useServices";
import type { ActiveRide } from "../activeRide";
import { getRideSession, type RideSession } from "../rideSession";

export function useRideSession(): RideSession {
  return getRideSession(useAccount());
}

export function useActiveRide(): ActiveRide | null {
  return useStore(useRideSession().store, (state) => state.ride);
}

/** True when this phone, and not another rider's, has lost the connection. */
export function useIsRideOffline(ride: ActiveRide): boolean {
  const isReconnecting = useStore(ride.socket.store, ({ status }) => status === "reconnecting");
  return !useIsOnline() || isReconnecting;
}

interface RideControls {
  isRiding: boolean;
  /** Starts sharing unless the rider already is, and opens Live Ride. */
  joinRide: (tour: TourResponse) => void;
}

export function useRideControls(tourId: string): RideControls {
  const session = useRideSession();
  const isRiding = useActiveRide()?.tour.id === tourId;
  const openLiveRide = (): void => router.navigate(`/tours/${tourId}/ride`);

  function joinRide(tour: TourResponse): void {
    if (isRiding) openLiveRide();
    else session.joinRide(tour).then(openLiveRide, showErrorToast);
  }

  return { isRiding, joinRide };
}
