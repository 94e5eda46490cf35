import type { ReactNode } from "react";

import type { TourMemberSummary } from "../../../api/generated";
import { AvatarStack } from "../../../components/AvatarStack";

interface MemberAvatarsProps {
  members: readonly TourMemberSummary[];
  size?: number;
}

export function MemberAvatars({ members, size }: MemberAvatarsProps): ReactNode {
  const riders = members.map(({ user, joinOrder }) => ({
    ...user,
    joinIndex: joinOrder ?? undefined,
  }));
  return <AvatarStack riders={riders} size={size} />;
}
