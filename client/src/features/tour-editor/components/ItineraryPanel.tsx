import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { MapPanel } from "../../../components/map/MapPanel";
import type { DraftRoute } from "../hooks/useDraftRoute";
import type { Itinerary } from "../hooks/useItinerary";
import { AddWaypointRow } from "./AddWaypointRow";
import { EditableWaypointList } from "./EditableWaypointList";
import { RouteStatusHeader } from "./RouteStatusHeader";
import { WaypointActionSheet } from "./WaypointActionSheet";

interface ItineraryPanelProps {
  itinerary: Itinerary;
  draftRoute: DraftRoute;
  onAddPlace: () => void;
  onChangePlace: (waypointId: string) => void;
  onContinue: () => void;
}

export function ItineraryPanel({
  itinerary,
  draftRoute: { status, retryRequest },
  onAddPlace,
  onChangePlace,
  onContinue,
}: ItineraryPanelProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(true);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const waypointCount = itinerary.waypoints.length;
  const isListVisible = isExpanded || status.type === "legFailed";

  return (
    <MapPanel
      handle={{
        accessibilityLabel: isListVisible ? "Hide the waypoints" : "Show the waypoints",
        pullDirection: isListVisible ? "down" : "up",
        onActivate: () => setIsExpanded(!isListVisible),
      }}
      header={
        <RouteStatusHeader status={status} hasStart={waypointCount > 0} onRetry={retryRequest} />
      }
    >
      {isListVisible && (
        <>
          <EditableWaypointList itinerary={itinerary} status={status} onSelect={setSelectedIndex} />
          <View className="flex-row gap-px pr-px">
            <AddWaypointRow waypointCount={waypointCount} onPress={onAddPlace} />
            {waypointCount > 1 && (
              <IconButton
                icon={ArrowUpDown}
                variant="plain"
                accessibilityLabel="Reverse the route"
                onPress={itinerary.reverseWaypoints}
              />
            )}
          </View>
        </>
      )}
      <Button
        label="Next: details"
        className="mx-4 mt-1"
        isDisabled={status.type !== "ready"}
        onPress={onContinue}
      />
      {selectedIndex !== null && (
        <WaypointActionSheet
          itinerary={itinerary}
          index={selectedIndex}
          onChangePlace={onChangePlace}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </MapPanel>
  );
}
