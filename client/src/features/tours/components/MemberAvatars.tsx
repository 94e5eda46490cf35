import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourMemberSummary } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";

interface MemberAvatarsProps {
  members: readonly TourMemberSummary[];
  size?: number;
}

/** A tour's first members, overlapping, in join order. */
export function MemberAvatars({ members, size = 24 }: MemberAvatarsProps): ReactNode {
  return (
    <View className="flex-row pl-2">
      {members.map(({ user, joinOrder }) => (
        <View key={user.id} className="-ml-2 rounded-full bg-surface p-0.5">
          <Avatar rider={user} size={size} joinOrder={joinOrder} />
        </View>
      ))}
    </View>
  );
}
