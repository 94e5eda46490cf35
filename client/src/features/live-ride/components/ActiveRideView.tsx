import WifiOff from "lucide-react-native/icons/wifi-off";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "../../../components/Banner";
import { useAdapters } from "../../../services/useServices";
import { ChatDrawer } from "../../chat/components/ChatDrawer";
import { SignalDeliveryBanner } from "../../chat/components/SignalDeliveryBanner";
import { SignalSheet } from "../../chat/components/SignalSheet";
import { useMarkRideStartRead } from "../../notifications/hooks/useMarkRideStartRead";
import { useMembersQuery } from "../../tours/queries";
import type { ActiveRide } from "../activeRide";
import { useMapFocus } from "../hooks/useMapFocus";
import { useIsRideOffline } from "../hooks/useRide";
import { MapControls } from "./MapControls";
import { MeetingPointButton } from "./MeetingPointButton";
import { NoticeBanner } from "./NoticeBanner";
import { RideGuidance } from "./RideGuidance";
import { RideMap } from "./RideMap";
import { RidePanel, type RideSheetName } from "./RidePanel";
import { RideStatusRow } from "./RideStatusRow";
import { RosterSheet } from "./RosterSheet";

export function ActiveRideView({ ride }: { ride: ActiveRide }): ReactNode {
  const tourId = ride.tour.id;
  const insets = useSafeAreaInsets();
  const { wakeLock } = useAdapters();
  const { data: members = [] } = useMembersQuery(tourId);
  const isOffline = useIsRideOffline(ride);
  const [focus, setFocus] = useMapFocus();
  const [openSheet, setOpenSheet] = useState<RideSheetName | null>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  useFocusEffect(useCallback(() => wakeLock.acquireLock(), [wakeLock]));
  useMarkRideStartRead(tourId);

  const closeSheet = (): void => setOpenSheet(null);

  function showRider(userId: string): void {
    setFocus({ kind: "rider", userId });
    closeSheet();
  }

  return (
    <View className="flex-1 bg-background">
      <RideMap
        ride={ride}
        members={members}
        focus={focus}
        padding={{ top: headerHeight, bottom: panelHeight }}
        onFocusChange={setFocus}
      />
      <MapControls focus={focus} panelHeight={panelHeight} onFocusChange={setFocus} />
      <View
        className="absolute inset-x-3 top-0 gap-2"
        style={{ paddingTop: Math.max(insets.top + 4, 12) }}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <RideGuidance ride={ride} />
        <RideStatusRow ride={ride} members={members} onOpenRoster={() => setOpenSheet("roster")} />
        {isOffline && (
          <Banner tone="warning" icon={WifiOff} message="Offline · positions are paused" />
        )}
        <NoticeBanner notices={ride.notices} onFocusChange={setFocus} />
        <SignalDeliveryBanner tourId={tourId} />
        <MeetingPointButton ride={ride} />
      </View>
      <View
        className="absolute inset-x-0 bottom-0"
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        <RidePanel
          ride={ride}
          members={members}
          isChatOpen={openSheet === "chat"}
          onOpenSheet={setOpenSheet}
        />
      </View>

      {openSheet === "roster" && (
        <RosterSheet ride={ride} onShowRider={showRider} onClose={closeSheet} />
      )}
      {openSheet === "signal" && <SignalSheet tourId={tourId} onClose={closeSheet} />}
      {openSheet === "chat" && (
        <ChatDrawer
          tourId={tourId}
          onClose={closeSheet}
          onShowPosition={(coordinate) => setFocus({ kind: "signal", coordinate })}
        />
      )}
    </View>
  );
}
