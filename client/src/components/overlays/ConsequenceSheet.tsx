import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsOnline } from "../../services/useServices";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { ErrorBanner } from "../states/ErrorBanner";
import { OfflineBanner } from "../states/OfflineBanner";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

interface ConsequenceSheetProps {
  title: string;
  consequences: readonly { icon: LucideIcon; text: string }[];
  confirmLabel: string;
  cancelLabel: string;
  offlineDetail: string;
  isPending: boolean;
  error: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms a destructive request. It stays open until the request ends, to show its error. */
export function ConsequenceSheet({
  title,
  consequences,
  confirmLabel,
  cancelLabel,
  offlineDetail,
  isPending,
  error,
  onConfirm,
  onClose,
}: ConsequenceSheetProps): ReactNode {
  const isOnline = useIsOnline();

  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  return (
    <Sheet title={title} onClose={closeUnlessPending}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-5">
        {consequences.map(({ icon, text }) => (
          <View key={text} className="flex-row gap-3">
            <Icon icon={icon} color="danger-text" size={22} />
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </ScrollView>
      <View className="gap-2 px-4">
        <OfflineBanner detail={offlineDetail} className="rounded-control" />
        {isOnline && <ErrorBanner error={error} />}
        <Button
          label={confirmLabel}
          variant="danger"
          isBusy={isPending}
          isDisabled={!isOnline}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" isDisabled={isPending} onPress={onClose} />
      </View>
    </Sheet>
  );
}
