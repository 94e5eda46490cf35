import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapView } from "../../../components/map/MapView";
import { OwnPositionDot } from "../../../components/map/OwnPositionDot";
import type { Coordinate } from "../../../core/geometry";
import { useCurrentFix } from "../../../hooks/useCurrentFix";
import { navigateBack } from "../../../navigation/navigateBack";
import type { ChosenPoint } from "../core/waypoints";
import type { DraftRoute } from "../hooks/useDraftRoute";
import { useEditorCamera } from "../hooks/useEditorCamera";
import type { Itinerary } from "../hooks/useItinerary";
import { DraftRouteLayers } from "./DraftRouteLayers";
import { ItineraryPanel } from "./ItineraryPanel";
import { PlaceSearch } from "./PlaceSearch";
import { RouteStepTopBar, TOP_BAR_HEIGHT } from "./RouteStepTopBar";

type SearchPurpose = { type: "add" } | { type: "replace"; waypointId: string };

interface RouteStepProps {
  itinerary: Itinerary;
  draftRoute: DraftRoute;
  trackSegments?: readonly Coordinate[][];
  onContinue: () => void;
}

export function RouteStep({
  itinerary,
  draftRoute,
  trackSegments,
  onContinue,
}: RouteStepProps): ReactNode {
  const { waypoints } = itinerary;
  const insets = useSafeAreaInsets();
  const position = useCurrentFix();
  const camera = useEditorCamera(waypoints, draftRoute.path, position);
  // The map stays still while the rider works on it, until they choose a place elsewhere.
  const [isCameraManual, setIsCameraManual] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);
  const [searchPurpose, setSearchPurpose] = useState<SearchPurpose | null>(null);
  const canShowRoute = isCameraManual && waypoints.length > 1;

  function addPressedPoint(point: Coordinate): void {
    setIsCameraManual(true);
    itinerary.addWaypoint(point);
  }

  function openSearch(): void {
    if (itinerary.checkWaypointLimit()) setSearchPurpose({ type: "add" });
  }

  function applySearchResult(point: ChosenPoint): void {
    if (searchPurpose?.type === "replace") {
      itinerary.replaceWaypoint(searchPurpose.waypointId, point);
    } else {
      itinerary.addWaypoint(point);
    }
    setSearchPurpose(null);
    setIsCameraManual(false);
  }

  return (
    <View className="flex-1">
      {/* If this view were flattened, toggling aria-hidden would detach the native map. */}
      <View collapsable={false} className="flex-1" aria-hidden={searchPurpose !== null}>
        <MapView
          camera={isCameraManual ? null : camera}
          padding={{ top: insets.top + TOP_BAR_HEIGHT, bottom: panelHeight }}
          onLongPress={addPressedPoint}
          onGesture={() => setIsCameraManual(true)}
        >
          <DraftRouteLayers
            waypoints={waypoints}
            draftRoute={draftRoute}
            trackSegments={trackSegments}
          />
          {position && waypoints.length === 0 && <OwnPositionDot coordinate={position} />}
        </MapView>
        <View style={{ marginTop: insets.top }}>
          <RouteStepTopBar
            onClose={navigateBack}
            onSearch={openSearch}
            onShowRoute={canShowRoute ? () => setIsCameraManual(false) : undefined}
          />
        </View>
        <View
          className="absolute inset-x-0 bottom-0"
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        >
          <ItineraryPanel
            itinerary={itinerary}
            draftRoute={draftRoute}
            onAddPlace={openSearch}
            onChangePlace={(waypointId) => setSearchPurpose({ type: "replace", waypointId })}
            onContinue={onContinue}
          />
        </View>
      </View>
      {searchPurpose && (
        <PlaceSearch
          waypoints={waypoints}
          position={position}
          onChoose={applySearchResult}
          onClose={() => setSearchPurpose(null)}
        />
      )}
    </View>
  );
}
