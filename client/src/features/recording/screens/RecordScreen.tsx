import { router, useFocusEffect } from "expo-router";
import LocateOff from "lucide-react-native/icons/locate-off";
import Route from "lucide-react-native/icons/route";
import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "../../../components/Banner";
import { Chip } from "../../../components/Chip";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { PermissionCard } from "../../../components/states/PermissionPrompt";
import { useCurrentFix } from "../../../hooks/useCurrentFix";
import { useAdapters } from "../../../services/useServices";
import { LocationPrompt } from "../components/LocationPrompt";
import { RecordingControls } from "../components/RecordingControls";
import { RecordingFigures } from "../components/RecordingFigures";
import { RecordingMap } from "../components/RecordingMap";
import { EMPTY_LIVE_TRACK } from "../core/liveTrack";
import { MAX_POINT_COUNT } from "../core/recording";
import { isApproximateFix } from "../core/signalQuality";
import { useRecorderState } from "../hooks/useRecorder";

// The map continues behind the rounded corners of the panel.
const PANEL_OVERLAP = 24;
// Leaves room for the track on a small phone, however many banners are stacked.
const MAX_BANNER_PADDING = 104;

export function RecordScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const { wakeLock } = useAdapters();
  const fix = useCurrentFix();
  const recording = useRecorderState((state) => state.recording);
  const hasStorageError = useRecorderState((state) => state.hasStorageError);
  const [bannersHeight, setBannersHeight] = useState(0);
  const isRunning = recording?.header.isPaused === false;
  useFocusEffect(
    useCallback(() => (isRunning ? wakeLock.acquireLock() : undefined), [isRunning, wakeLock]),
  );

  return (
    <View className="flex-1 bg-background">
      <View className="flex-1" style={{ marginBottom: -PANEL_OVERLAP }}>
        <RecordingMap
          liveTrack={recording?.liveTrack ?? EMPTY_LIVE_TRACK}
          fix={fix}
          padding={{
            top: insets.top + Math.min(bannersHeight, MAX_BANNER_PADDING),
            bottom: PANEL_OVERLAP,
          }}
        />
        <View
          className="gap-2 px-4"
          style={{ marginTop: insets.top + 8 }}
          onLayout={({ nativeEvent }) => setBannersHeight(nativeEvent.layout.height)}
        >
          {recording && hasStorageError ? (
            <Banner
              tone="danger"
              message="Can’t save to this phone. Keep Byway open and free up some space."
            />
          ) : (
            <OfflineBanner
              detail={recording ? "your ride is saved on this phone" : "recording still works"}
              className="rounded-control"
            />
          )}
          {recording?.totals.pointCount === MAX_POINT_COUNT && (
            <Banner
              tone="warning"
              message="This recording is full. Tap Stop to save it, then start a new one."
            />
          )}
          {fix && isApproximateFix(fix) && (
            <PermissionCard
              permission="location"
              icon={LocateOff}
              message="No distance is counted without an exact position. Turn on precise location, or go outside."
            />
          )}
          {recording === null && (
            <View className="self-end">
              <Chip
                label="My Records"
                icon={Route}
                onPress={() => router.navigate("/my-records")}
              />
            </View>
          )}
          <LocationPrompt />
        </View>
      </View>
      <View className="gap-4 rounded-t-sheet border border-b-0 border-border bg-background p-4">
        <RecordingFigures recording={recording} fix={fix} />
        <RecordingControls />
      </View>
    </View>
  );
}
