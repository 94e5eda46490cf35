import { format } from "date-fns/format";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Motorbike from "lucide-react-native/icons/motorbike";
import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "../../../components/Avatar";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { useCurrentUser } from "../../../services/useAccount";
import { StampCollection } from "../../stamps/components/StampCollection";
import { RidingTotals } from "./RidingTotals";

function RiderIdentity(): ReactNode {
  const user = useCurrentUser();
  const nickname = user.nickname ?? "";
  return (
    <View className="flex-row items-center gap-4 pb-1">
      <Avatar rider={{ ...user, nickname }} size={84} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {nickname}
        </Text>
        {user.bikeModel !== null && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Motorbike} color="muted" size={18} />
            <Text weight="medium" numberOfLines={2} className="flex-1">
              {user.bikeModel}
            </Text>
          </View>
        )}
        <Text variant="secondary" color="muted">
          On Byway since {format(user.createdAt, "MMM yyyy")}
        </Text>
      </View>
    </View>
  );
}

/** Everything on the Profile tab above the rider's posts. */
export function ProfileOverview(): ReactNode {
  return (
    <View className="gap-6 pb-3">
      <View className="gap-3 px-4">
        <RiderIdentity />
        <RidingTotals />
        <RowGroup>
          <ListRow
            icon={CalendarDays}
            title="My Tours"
            onPress={() => router.navigate("/my-tours")}
          />
          <ListRow icon={Route} title="My Records" onPress={() => router.navigate("/my-records")} />
        </RowGroup>
      </View>
      <StampCollection />
      <SectionTitle className="px-4">Posts</SectionTitle>
    </View>
  );
}
