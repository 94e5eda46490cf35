import { router, useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../../components/FloatingButton";
import { Screen } from "../../../components/Screen";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { StateMessage } from "../../../components/states/StateMessage";
import { TabHeader } from "../../../components/TabHeader";
import { useIsOnline } from "../../../services/useServices";
import { BellButton } from "../../notifications/components/BellButton";
import { usePrefetchUpcomingTours } from "../../tours/hooks/usePrefetchUpcomingTours";
import { useUpcomingToursQuery } from "../../tours/queries";
import { HomeTabRow } from "../components/HomeTabRow";
import { HOME_TABS } from "../components/homeTabs";
import { NextRideBanner } from "../components/NextRideBanner";
import { findNextRide } from "../core/nextRide";
import { useRefreshHome } from "../queries";

export function HomeScreen(): ReactNode {
  const { tabId } = useLocalSearchParams<{ tabId?: string }>();
  const tab = HOME_TABS.find(({ id }) => id === tabId) ?? HOME_TABS[0];
  const isOnline = useIsOnline();
  const refreshHome = useRefreshHome();
  const nextRide = findNextRide(useUpcomingToursQuery().data ?? []);
  const createProps = { isDisabled: !isOnline, onPress: () => router.navigate("/tours/new") };
  usePrefetchUpcomingTours();

  return (
    <Screen hasBottomInset={false}>
      <TabHeader title="Tours" trailing={<BellButton />} />
      <OfflineBanner detail="connect to create or join tours" />
      {nextRide && <NextRideBanner tour={nextRide} />}
      <HomeTabRow selectedTab={tab} onSelect={({ id }) => router.setParams({ tabId: id })} />
      <tab.List
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        onRefresh={refreshHome}
        emptyState={
          <StateMessage
            icon={tab.emptyIcon}
            title="No tours yet — create one."
            message={tab.emptyMessage}
            action={{ ...createProps, label: "Create a tour" }}
          />
        }
      />
      <FloatingButton {...createProps} icon={Plus} accessibilityLabel="Create a tour" />
    </Screen>
  );
}
