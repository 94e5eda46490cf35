import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";

import type { UserSummary } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/ListRow";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { Screen, useScrollEndPadding } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { QueryList } from "../../../components/states/QueryList";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { Text } from "../../../components/Text";
import { useIsOnline } from "../../../services/useServices";
import { useBlockedRidersQuery, useUnblockMutation } from "../queries";

const BLOCK_HINT = (
  <Text variant="secondary" color="muted" className="px-4 pb-2">
    You and these riders don’t see each other’s profiles, posts or listed tours.
  </Text>
);

function BlockedRiderRow({ rider }: { rider: UserSummary }): ReactNode {
  const isOnline = useIsOnline();
  const unblockMutation = useUnblockMutation(rider);
  const requestConfirmation = useConfirmation();

  const confirmUnblock = (): void =>
    requestConfirmation({
      title: `Unblock ${rider.nickname}?`,
      message: "You’ll see each other’s posts and tours again, and they can send you requests.",
      confirmLabel: "Unblock",
      isDestructive: false,
      onConfirm: unblockMutation.mutate,
    });

  return (
    <ListRow
      leading={<Avatar rider={rider} size={44} />}
      title={rider.nickname}
      subtitle={rider.bikeModel}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${rider.nickname}`}
          variant="secondary"
          size="small"
          isBusy={unblockMutation.isPending}
          isDisabled={!isOnline}
          onPress={confirmUnblock}
        />
      }
    />
  );
}

export function BlockListScreen(): ReactNode {
  const bottomPadding = useScrollEndPadding();
  const blockedRidersQuery = useBlockedRidersQuery();
  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Blocked riders" />
      <OfflineBanner detail="unblocking needs a connection" />
      <QueryList
        query={blockedRidersQuery}
        bottomPadding={bottomPadding}
        header={blockedRidersQuery.data?.length ? BLOCK_HINT : undefined}
        getItemKey={(rider) => rider.id}
        renderItem={(rider) => <BlockedRiderRow key={rider.id} rider={rider} />}
        skeleton={<RowListSkeleton />}
        emptyState={
          <StateMessage
            icon={ShieldCheck}
            title="You haven’t blocked anyone"
            message="To block a rider, open the menu on their profile or on one of their posts."
          />
        }
      />
    </Screen>
  );
}
