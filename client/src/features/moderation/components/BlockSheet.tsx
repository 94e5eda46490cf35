import BellOff from "lucide-react-native/icons/bell-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { UserSummary } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Sheet } from "../../../components/overlays/Sheet";
import { ErrorBanner } from "../../../components/states/ErrorBanner";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { Text } from "../../../components/Text";
import { useIsOnline } from "../../../services/useServices";
import { useBlockMutation } from "../queries";

const BLOCK_EFFECTS = [
  { icon: EyeOff, text: "You won’t see each other’s profiles, posts or listed tours." },
  { icon: UserX, text: "Any friendship ends, and requests and invitations between you stop." },
  { icon: BellOff, text: "They aren’t told. You can unblock them in Settings." },
];

interface BlockSheetProps {
  rider: UserSummary;
  onBlocked?: () => void;
  onClose: () => void;
}

export function BlockSheet({ rider, onBlocked, onClose }: BlockSheetProps): ReactNode {
  const blockMutation = useBlockMutation(rider);
  const isOnline = useIsOnline();

  function submitBlock(): void {
    blockMutation.mutate(undefined, {
      onSuccess: () => {
        onClose();
        onBlocked?.();
      },
    });
  }

  return (
    <Sheet title={`Block ${rider.nickname}?`} onClose={onClose}>
      <OfflineBanner detail="blocking needs a connection" />
      <ScrollView contentContainerClassName="gap-4 px-4 pb-5">
        {BLOCK_EFFECTS.map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-3">
            <Icon icon={icon} color="muted" size={22} />
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </ScrollView>
      <View className="gap-2 px-4">
        <ErrorBanner error={blockMutation.error} />
        <Button
          label="Block"
          variant="danger"
          isBusy={blockMutation.isPending}
          isDisabled={!isOnline}
          onPress={submitBlock}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
