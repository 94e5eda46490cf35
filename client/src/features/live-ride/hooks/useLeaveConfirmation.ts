import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { navigateBack } from "../../../navigation/navigateBack";
import { useRideSession } from "./useRide";

/** Returns a function that asks for confirmation, then leaves the ride and its screen. */
export function useLeaveConfirmation(): () => void {
  const session = useRideSession();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: "Leave the ride?",
      message: "The group stops seeing and hearing you. You can join again while the ride is live.",
      confirmLabel: "Leave ride",
      cancelLabel: "Keep riding",
      onConfirm: () => {
        navigateBack();
        session.leaveRide();
      },
    });
}
