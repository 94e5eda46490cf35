import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";

import type { TourResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { ListRow } from "../../../components/ListRow";
import { useAccount } from "../../../services/useAccount";
import { describeHost } from "../core/labels";
import { hasEnded } from "../core/schedule";
import { usePrimaryAction } from "../hooks/usePrimaryAction";
import { useMembersQuery } from "../queries";
import { MemberAvatars } from "./MemberAvatars";

export function HostRow({ tour }: { tour: TourResponse }): ReactNode {
  const { userId: viewerId } = useAccount();
  const invitedCount = useMembersQuery(tour.id, "invited").data?.length ?? 0;
  const isHosting = tour.hostId === viewerId && !hasEnded(tour);
  const primaryAction = usePrimaryAction(tour);
  return (
    <ListRow
      leading={<MemberAvatars members={tour.firstMembers} size={28} />}
      title={isHosting ? "You’re hosting" : describeHost(tour.host, viewerId)}
      subtitle={invitedCount > 0 ? `${invitedCount} invited` : null}
      trailing={
        isHosting &&
        primaryAction !== "inviteFriends" && (
          <Button
            label="Invite"
            icon={UserPlus}
            variant="secondary"
            size="small"
            onPress={() => router.navigate(`/tours/${tour.id}/invite`)}
          />
        )
      }
    />
  );
}
