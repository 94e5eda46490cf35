import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { createOpeningCamera } from "../../../components/map/camera";
import { MapView } from "../../../components/map/MapView";
import { OwnPositionDot } from "../../../components/map/OwnPositionDot";
import { RouteLine } from "../../../components/map/RouteLine";
import { useCoveredBounds } from "../../../hooks/useCoveredBounds";
import type { LocationFix } from "../../../ports/LocationProvider";
import type { MapPadding } from "../../../ports/Map";
import type { LiveTrack } from "../core/liveTrack";

const POSITION_ZOOM = 14;

interface RecordingMapProps {
  liveTrack: LiveTrack;
  fix: LocationFix | null;
  padding: MapPadding;
}

export function RecordingMap({ liveTrack, fix, padding }: RecordingMapProps): ReactNode {
  const { completedLines, currentLine, bounds } = liveTrack;
  const [isFollowing, setIsFollowing] = useState(true);
  const trackCamera = useMemo(() => bounds && { bounds }, [bounds]);
  const coveredBounds = useCoveredBounds();
  const idleCamera = useMemo(
    () => (fix ? { center: fix, zoom: POSITION_ZOOM } : createOpeningCamera(null, coveredBounds)),
    [fix, coveredBounds],
  );
  // Memoized, so that a fix renders only the current line however long the ride is.
  const completedRouteLines = useMemo(
    () =>
      completedLines.map((line, index) => line.length > 1 && <RouteLine key={index} path={line} />),
    [completedLines],
  );

  return (
    <>
      <MapView
        camera={isFollowing ? (trackCamera ?? idleCamera) : null}
        padding={padding}
        onGesture={() => setIsFollowing(false)}
      >
        {completedRouteLines}
        {currentLine.length > 1 && <RouteLine path={currentLine} />}
        {fix && <OwnPositionDot coordinate={fix} />}
      </MapView>
      {!isFollowing && (
        <View className="absolute left-4 mb-4" style={{ bottom: padding.bottom }}>
          <IconButton
            icon={LocateFixed}
            size="glove"
            accessibilityLabel="Re-centre"
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </>
  );
}
