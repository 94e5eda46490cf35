import { useMutation } from "@tanstack/react-query";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Sheet } from "../../../components/overlays/Sheet";
import { showToast } from "../../../components/overlays/toasts";
import { ErrorBanner } from "../../../components/states/ErrorBanner";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { Text } from "../../../components/Text";
import { useIsOnline, useServices } from "../../../services/useServices";

const CONSEQUENCES = [
  {
    icon: UserRoundX,
    text: "Your profile, posts, photos, courses, stamps and messages disappear now, and are erased for good within 30 days.",
  },
  { icon: CalendarX, text: "Tours you host are cancelled, and their riders are told." },
  {
    icon: Smartphone,
    text: "Your data on this phone is erased, including rides that haven’t synced.",
  },
];

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { session } = useServices();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast("success", "Your account has been deleted."),
  });

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
        {CONSEQUENCES.map(({ icon, text }) => (
          <View key={text} className="flex-row gap-3">
            <Icon icon={icon} color="danger-text" size={22} />
            <Text color="muted" className="flex-1">
              {text}
            </Text>
          </View>
        ))}
        <Text weight="semibold">This can’t be undone.</Text>
      </ScrollView>
      <View className="gap-2 px-4">
        <OfflineBanner detail="deleting needs a connection" className="rounded-control" />
        {isOnline && <ErrorBanner error={deletion.error} />}
        <Button
          label="Delete everything"
          variant="danger"
          isBusy={deletion.isPending}
          isDisabled={!isOnline}
          onPress={deletion.mutate}
        />
        <Button
          label="Keep my account"
          variant="secondary"
          isDisabled={deletion.isPending}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
