import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { suppressToasts } from "../../../components/overlays/toasts";
import { useAdapters } from "../../../services/useServices";
import { ChatDrawer } from "../../chat/components/ChatDrawer";
import { SignalDeliveryBanner } from "../../chat/components/SignalDeliveryBanner";
import { SignalSheet } from "../../chat/components/SignalSheet";
import { useMarkRideStartRead } from "../../notifications/hooks/useMarkRideStartRead";
import { useMembersQuery } from "../../tours/queries";
import type { ActiveRide } from "../activeRide";
import { useMapFocus } from "../hooks/useMapFocus";
import { MapControls } from "./MapControls";
import { NextStepButton } from "./NextStepButton";
import { NoticeBanner } from "./NoticeBanner";
import { RideGuidance } from "./RideGuidance";
import { RideMap } from "./RideMap";
import { RideOfflineBanner } from "./RideOfflineBanner";
import { RidePanel, type RideSheetName } from "./RidePanel";
import { RideStatusRow } from "./RideStatusRow";
import { RosterSheet } from "./RosterSheet";

const HEADER_GAP = 8;

export function ActiveRideView({ ride }: { ride: ActiveRide }): ReactNode {
  const tourId = ride.tour.id;
  const insets = useSafeAreaInsets();
  const { wakeLock } = useAdapters();
  const { data: members = [] } = useMembersQuery(tourId);
  const [focus, setFocus] = useMapFocus();
  const [openSheet, setOpenSheet] = useState<RideSheetName | null>(null);
  const [guidanceHeight, setGuidanceHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  useFocusEffect(useCallback(() => wakeLock.acquireLock(), [wakeLock]));
  useFocusEffect(useCallback(() => suppressToasts("rideEnd"), []));
  useMarkRideStartRead(tourId);

  const headerPaddingTop = Math.max(insets.top + 4, 12);
  // The next turn stays in view above the roster and the chat.
  const sheetTopOffset = headerPaddingTop + guidanceHeight + HEADER_GAP;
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
        className="absolute inset-x-3 top-0"
        style={{ paddingTop: headerPaddingTop, gap: HEADER_GAP }}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <View onLayout={({ nativeEvent }) => setGuidanceHeight(nativeEvent.layout.height)}>
          <RideGuidance ride={ride} />
        </View>
        <RideStatusRow ride={ride} members={members} onOpenRoster={() => setOpenSheet("roster")} />
        <RideOfflineBanner ride={ride} />
        <NoticeBanner ride={ride} onFocusChange={setFocus} />
        <SignalDeliveryBanner tourId={tourId} />
        <NextStepButton ride={ride} />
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
        <RosterSheet
          ride={ride}
          topOffset={sheetTopOffset}
          onShowRider={showRider}
          onClose={closeSheet}
        />
      )}
      {openSheet === "signal" && <SignalSheet tourId={tourId} onClose={closeSheet} />}
      {openSheet === "chat" && (
        <ChatDrawer
          tourId={tourId}
          topOffset={sheetTopOffset}
          onClose={closeSheet}
          onShowSignal={(signal) => setFocus({ kind: "signal", signal })}
        />
      )}
    </View>
  );
}
