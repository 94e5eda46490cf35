import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Flag from "lucide-react-native/icons/flag";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Chip } from "../../../components/Chip";
import { Screen, useScrollEndPadding } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { StateMessage } from "../../../components/states/StateMessage";
import { useIsOnline } from "../../../services/useServices";
import { TourList } from "../components/TourList";
import { usePastToursQuery, useUpcomingToursQuery } from "../queries";

export function MyToursScreen(): ReactNode {
  const bottomPadding = useScrollEndPadding();
  const [period, setPeriod] = useState<"upcoming" | "past">("upcoming");
  const isOnline = useIsOnline();
  const upcomingQuery = useUpcomingToursQuery();
  const pastQuery = usePastToursQuery();
  const createAction = {
    label: "Create a tour",
    isDisabled: !isOnline,
    onPress: () => router.navigate("/tours/new"),
  };

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="My Tours" />
      <OfflineBanner detail="connect to create or join tours" />
      <View role="tablist" className="flex-row gap-2 px-4 pb-3">
        <Chip
          label="Upcoming"
          isSelected={period === "upcoming"}
          onPress={() => setPeriod("upcoming")}
        />
        <Chip label="Past" isSelected={period === "past"} onPress={() => setPeriod("past")} />
      </View>
      {period === "upcoming" && (
        <TourList
          query={upcomingQuery}
          bottomPadding={bottomPadding}
          emptyState={
            <StateMessage
              icon={CalendarClock}
              title="No rides planned"
              message="Your tours and invitations appear here, soonest first."
              action={createAction}
            />
          }
        />
      )}
      {period === "past" && (
        <TourList
          query={pastQuery}
          bottomPadding={bottomPadding}
          emptyState={
            <StateMessage
              icon={Flag}
              title="No past tours yet"
              message="After a ride, its route and chat stay here."
              action={createAction}
            />
          }
        />
      )}
    </Screen>
  );
}
