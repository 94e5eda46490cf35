import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { useOutbox } from "../hooks/useOutbox";

interface RejectedItemActionsProps {
  itemId: string;
  subject: "message" | "check-in";
}

export function RejectedItemActions({ itemId, subject }: RejectedItemActionsProps): ReactNode {
  const outbox = useOutbox();
  const requestConfirmation = useConfirmation();

  function confirmDeletion(): void {
    requestConfirmation({
      title: `Delete this ${subject}?`,
      message: "It’s only on this phone, so it will be lost for good.",
      confirmLabel: `Delete ${subject}`,
      onConfirm: () => outbox.removeItem(itemId),
    });
  }

  return (
    <View className="mt-2 flex-row justify-end gap-2">
      <Button label="Delete" size="small" variant="dangerOutline" onPress={confirmDeletion} />
      <Button
        label="Retry"
        size="small"
        variant="secondary"
        onPress={() => outbox.retryItem(itemId)}
      />
    </View>
  );
}
