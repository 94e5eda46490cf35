import { format } from "date-fns/format";
import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Route from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { useCurrentUser } from "../../../services/useAccount";
import { StampCollection } from "../../stamps/components/StampCollection";
import { RiderIdentity } from "./RiderIdentity";
import { RidingTotals } from "./RidingTotals";

/** Everything on the Profile tab above the rider's posts. */
export function ProfileOverview(): ReactNode {
  const user = useCurrentUser();
  return (
    <View className="gap-6 pb-2">
      <View className="gap-3 px-4">
        <RiderIdentity rider={{ ...user, nickname: user.nickname ?? "" }}>
          <Text variant="secondary" color="muted">
            On Byway since {format(user.createdAt, "MMM yyyy")}
          </Text>
        </RiderIdentity>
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
