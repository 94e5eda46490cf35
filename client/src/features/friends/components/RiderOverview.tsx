import { format } from "date-fns/format";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { FriendshipState, RiderProfileResponse } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Badge, type BadgeProps } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { Skeleton } from "../../../components/states/Skeleton";
import { Text } from "../../../components/Text";
import { RiderIdentity } from "../../profile/components/RiderIdentity";
import { describeMutualFriends, MAX_NAMED_FRIEND_COUNT } from "../core/mutualFriends";
import { FriendshipPanel } from "./FriendshipPanel";

const BADGE_BY_STATE: Record<FriendshipState, BadgeProps | null> = {
  self: { label: "You", tone: "neutral" },
  none: null,
  request_sent: { label: "Request sent", tone: "neutral", icon: Clock },
  request_received: { label: "Wants to be your friend", tone: "warning", icon: UserPlus },
  friends: { label: "Friends", icon: Check },
};

export function RiderOverview({ profile }: { profile: RiderProfileResponse }): ReactNode {
  const { user, friendshipState, mutualFriends } = profile;
  const badge = BADGE_BY_STATE[friendshipState];
  return (
    <View className="gap-3 px-4 pt-1">
      <RiderIdentity rider={user}>
        {badge && (
          <View className="flex-row pt-0.5">
            <Badge {...badge} />
          </View>
        )}
      </RiderIdentity>
      <Card className="gap-3 p-4">
        <View className="flex-row flex-wrap justify-between gap-2">
          <Figure
            value={String(profile.finishedTourCount)}
            label={profile.finishedTourCount === 1 ? "Tour ridden" : "Tours ridden"}
          />
          <Figure
            value={String(profile.friendCount)}
            label={profile.friendCount === 1 ? "Friend" : "Friends"}
          />
          <Figure value={format(profile.joinedAt, "MMM yyyy")} label="On Byway since" />
        </View>
        {mutualFriends.length > 0 && friendshipState !== "self" && (
          <View className="flex-row items-center gap-2 border-t border-border pt-3">
            <View className="flex-row gap-1">
              {mutualFriends.slice(0, MAX_NAMED_FRIEND_COUNT).map((friend) => (
                <Avatar key={friend.id} rider={friend} size={24} />
              ))}
            </View>
            <Text variant="secondary" color="muted" className="flex-1">
              {describeMutualFriends(mutualFriends.map((friend) => friend.nickname))}
            </Text>
          </View>
        )}
      </Card>
      <FriendshipPanel user={user} friendshipState={friendshipState} />
    </View>
  );
}

export function RiderOverviewSkeleton(): ReactNode {
  return (
    <View className="gap-4 px-4 pt-1">
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-[84px] w-[84px] rounded-full" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-6 w-1/2 rounded-full" />
          <Skeleton className="h-4 w-3/4 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-20 rounded-card" />
      <Skeleton className="h-[54px] rounded-control" />
      <Skeleton className="mt-2 h-5 w-16 rounded-full" />
      <Skeleton className="h-72 rounded-card" />
    </View>
  );
}
