import type { ReactNode } from "react";

import type { TourMemberResponse } from "../../../api/generated";
import { AvatarStack } from "../../../components/AvatarStack";

interface MemberAvatarsProps {
  members: readonly TourMemberResponse[];
  size?: number;
}

export function MemberAvatars({ members, size }: MemberAvatarsProps): ReactNode {
  const riders = members.map(({ user, joinOrder }) => ({
    ...user,
    joinIndex: joinOrder ?? undefined,
  }));
  return <AvatarStack riders={riders} size={size} />;
}
