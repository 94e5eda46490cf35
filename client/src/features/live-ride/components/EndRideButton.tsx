import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";

import { Button } from "../../../components/Button";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useTourMutation } from "../../tours/queries";
import { useRideSession } from "../hooks/useRide";

export function EndRideButton({ tourId }: { tourId: string }): ReactNode {
  const session = useRideSession();
  const requestConfirmation = useConfirmation();
  const mutation = useTourMutation(tourId);

  function confirmEnding(): void {
    requestConfirmation({
      title: "End the ride for everyone?",
      message: "Live positions and voice stop for the whole group. A ride can’t be started again.",
      confirmLabel: "End for everyone",
      cancelLabel: "Keep riding",
      onConfirm: () => mutation.mutate("finish", { onSuccess: () => session.leaveRide() }),
    });
  }

  return (
    <Button
      label="End ride"
      icon={Flag}
      variant="dangerOutline"
      isBusy={mutation.isPending}
      onPress={confirmEnding}
      className="mx-4 mt-2"
    />
  );
}
