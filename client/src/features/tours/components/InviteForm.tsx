import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { TourResponse, TourVisibility } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { showToast } from "../../../components/overlays/toasts";
import { ErrorBanner } from "../../../components/states/ErrorBanner";
import { QueryList } from "../../../components/states/QueryList";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { StateMessage } from "../../../components/states/StateMessage";
import { formatCount } from "../../../core/quantities";
import { navigateBack } from "../../../navigation/navigateBack";
import { useIsOnline } from "../../../services/useServices";
import { useFriendsQuery } from "../../friends/queries";
import { useShareTour } from "../hooks/useShareTour";
import { useInviteFriendsMutation, useMembersQuery } from "../queries";
import { InviteeRow } from "./InviteeRow";

const LINK_AUDIENCE_BY_VISIBILITY: Record<TourVisibility, string> = {
  public: "Anyone with the link can join.",
  friends: "It opens for your friends only.",
  invite_only: "Riders with the link can ask to join.",
};

function ShareLinkCard({ tour }: { tour: TourResponse }): ReactNode {
  const shareTour = useShareTour(tour);
  return (
    <Card className="mx-4 mb-2 py-1">
      <ListRow
        icon={Link}
        title="Share a link"
        subtitle={LINK_AUDIENCE_BY_VISIBILITY[tour.visibility]}
        onPress={shareTour}
      />
    </Card>
  );
}

export function InviteForm({ tour }: { tour: TourResponse }): ReactNode {
  const isOnline = useIsOnline();
  const friendsQuery = useFriendsQuery();
  const { data: joinedMembers = [] } = useMembersQuery(tour.id, "joined");
  const { data: invitedMembers = [] } = useMembersQuery(tour.id, "invited");
  const { data: requestingMembers = [] } = useMembersQuery(tour.id, "requested");
  const mutation = useInviteFriendsMutation(tour.id);
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);

  const memberByUserId = new Map(
    [...joinedMembers, ...invitedMembers, ...requestingMembers].map((member) => [
      member.userId,
      member,
    ]),
  );
  const friendIds = friendsQuery.data?.map((friend) => friend.id) ?? [];
  // A checked rider can join the tour or end the friendship while this screen is open.
  const selectedIds = checkedIds.filter((id) => friendIds.includes(id) && !memberByUserId.has(id));

  function toggleFriend(friendId: string): void {
    setCheckedIds((ids) =>
      ids.includes(friendId) ? ids.filter((id) => id !== friendId) : [...ids, friendId],
    );
  }

  function sendInvitations(): void {
    mutation.mutate(selectedIds, {
      onSuccess: () => {
        showToast("success", `${formatCount(selectedIds.length, "invitation")} sent`);
        navigateBack();
      },
    });
  }

  return (
    <>
      <QueryList
        query={friendsQuery}
        skeleton={<RowListSkeleton />}
        header={<ShareLinkCard tour={tour} />}
        getItemKey={(friend) => friend.id}
        renderItem={(friend) => (
          <InviteeRow
            tourId={tour.id}
            friend={friend}
            member={memberByUserId.get(friend.id)}
            isSelected={selectedIds.includes(friend.id)}
            onToggle={() => toggleFriend(friend.id)}
          />
        )}
        emptyState={
          <StateMessage
            icon={Users}
            title="No friends to invite yet"
            message="Find the riders you know by their nickname."
            action={{ label: "Find friends", onPress: () => router.dismissTo("/friends") }}
          />
        }
      />
      {friendIds.length > 0 && (
        <View className="gap-2 border-t border-border px-4 py-3">
          <ErrorBanner error={mutation.error} />
          <Button
            label={
              selectedIds.length > 0
                ? `Send ${formatCount(selectedIds.length, "invitation")}`
                : "Select friends to invite"
            }
            isBusy={mutation.isPending}
            isDisabled={selectedIds.length === 0 || !isOnline}
            onPress={sendInvitations}
          />
        </View>
      )}
    </>
  );
}
