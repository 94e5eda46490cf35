import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { MemberStatus, TourMemberResponse, TourResponse } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { CountedSectionTitle } from "../../../components/CountedSectionTitle";
import { ListRow } from "../../../components/ListRow";
import { QueryState } from "../../../components/states/QueryState";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { useAccount } from "../../../services/useAccount";
import { useMembersQuery } from "../queries";
import { MemberActions } from "./MemberActions";

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 50;

function MemberRow({
  tour,
  member,
}: {
  tour: TourResponse;
  member: TourMemberResponse;
}): ReactNode {
  const { userId: viewerId } = useAccount();
  const { user } = member;
  const actions = tour.hostId === viewerId && <MemberActions tourId={tour.id} member={member} />;
  return (
    <ListRow
      leading={<Avatar rider={user} joinOrder={member.joinOrder} />}
      title={user.id === viewerId ? `${user.nickname} (you)` : user.nickname}
      subtitle={user.bikeModel}
      trailing={member.role === "host" ? <Badge label="Host" /> : actions}
      onPress={() => router.navigate(`/riders/${user.id}`)}
    />
  );
}

interface MemberSectionProps {
  tour: TourResponse;
  status: MemberStatus;
  title: string;
  className?: string;
}

export function MemberSection({
  tour,
  status,
  title,
  className = "",
}: MemberSectionProps): ReactNode {
  const query = useMembersQuery(tour.id, status);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // Most tours have no requests or invitations, so those sections appear only with content.
  if (status !== "joined" && !query.data?.length) return null;

  return (
    <QueryState query={query} skeleton={<RowListSkeleton />} subject="tour">
      {(members) => (
        <View className={`pb-2 ${className}`}>
          <CountedSectionTitle title={title} count={members.length} />
          {members.slice(0, rowCount).map((member) => (
            <MemberRow key={member.userId} tour={tour} member={member} />
          ))}
          {members.length > rowCount && (
            <Button
              label={`Show ${Math.min(members.length - rowCount, ROW_COUNT_STEP)} more`}
              variant="secondary"
              size="small"
              className="mx-4 mt-1"
              onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
            />
          )}
        </View>
      )}
    </QueryState>
  );
}
