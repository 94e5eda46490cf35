import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { useOutbox } from "../hooks/useOutbox";

export function RejectedItemActions({ itemId }: { itemId: string }): ReactNode {
  const outbox = useOutbox();
  return (
    <View className="mt-2 flex-row justify-end gap-2">
      <Button
        label="Delete"
        size="small"
        variant="dangerOutline"
        onPress={() => outbox.removeItem(itemId)}
      />
      <Button
        label="Retry"
        size="small"
        variant="secondary"
        onPress={() => outbox.retryItem(itemId)}
      />
    </View>
  );
}
