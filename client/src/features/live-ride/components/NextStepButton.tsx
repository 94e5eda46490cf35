import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { Button } from "../../../components/Button";
import { useAccount } from "../../../services/useAccount";
import type { ActiveRide } from "../activeRide";
import { isBeforeStart } from "../core/riders";
import { useLeaveConfirmation } from "../hooks/useLeaveConfirmation";
import { EndRideButton } from "./EndRideButton";
import { MeetingPointButton } from "./MeetingPointButton";

/** Offers directions before the start, and the end of sharing at the destination. */
export function NextStepButton({ ride }: { ride: ActiveRide }): ReactNode {
  const { userId } = useAccount();
  const confirmLeaving = useLeaveConfirmation();
  const phase = useStore(ride.tracker.store, ({ riders, guidance }) => {
    const rider = riders.get(userId);
    return rider && isBeforeStart(rider) ? "beforeStart" : guidance?.phase;
  });

  if (phase === "beforeStart") return <MeetingPointButton ride={ride} />;
  if (phase !== "arrived") return null;
  if (ride.tour.hostId === userId) return <EndRideButton tourId={ride.tour.id} size="glove" />;
  return (
    <Button
      label="Leave ride"
      icon={LogOut}
      variant="dangerOutline"
      size="glove"
      onPress={confirmLeaving}
    />
  );
}
