import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "../../../components/Button";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useIsOnline } from "../../../services/useServices";
import { CONFIRMATION_BY_ACTION } from "../../tours/core/confirmations";
import { useTourMutation } from "../../tours/queries";
import { useRideSession } from "../hooks/useRide";

interface EndRideButtonProps extends Pick<ButtonProps, "size"> {
  tourId: string;
}

export function EndRideButton({ tourId, size }: EndRideButtonProps): ReactNode {
  const session = useRideSession();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const mutation = useTourMutation(tourId);

  function confirmEnding(): void {
    requestConfirmation({
      ...CONFIRMATION_BY_ACTION.finish,
      onConfirm: () => mutation.mutate("finish", { onSuccess: () => session.leaveRide() }),
    });
  }

  return (
    <Button
      label={isOnline ? "End ride" : "Reconnect to end the ride"}
      icon={Flag}
      variant="dangerOutline"
      size={size}
      isBusy={mutation.isPending}
      isDisabled={!isOnline}
      onPress={confirmEnding}
    />
  );
}
