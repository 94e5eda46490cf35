import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";

import { StateMessage } from "../../../components/states/StateMessage";
import type { Coordinate } from "../../../core/geometry";
import { runDetached } from "../../../core/logging";
import { usePermissionStatus, useServices } from "../../../services/useServices";
import { type ChosenPoint, isRoundTrip, type NamedWaypoint } from "../core/waypoints";
import { PlaceRow } from "./PlaceRow";

interface OwnPositionRowProps {
  position: Coordinate | null;
  onChoose: (point: ChosenPoint) => void;
}

function OwnPositionRow({ position, onChoose }: OwnPositionRowProps): ReactNode {
  const { permissions } = useServices();
  const permissionStatus = usePermissionStatus("location");
  const requestLocation = (): void =>
    runDetached("requestOrOpenSettings", permissions.requestOrOpenSettings("location"));
  const rowPropsByStatus = {
    granted: position
      ? { subtitle: "Where you are now", onPress: () => onChoose(position) }
      : { subtitle: "Waiting for GPS…" },
    undetermined: { subtitle: "Allow location to use it", onPress: requestLocation },
    denied: { subtitle: "Allow location in system settings to use it", onPress: requestLocation },
  };
  return (
    <PlaceRow icon={LocateFixed} title="My location" {...rowPropsByStatus[permissionStatus]} />
  );
}

interface PlaceShortcutsProps extends OwnPositionRowProps {
  waypoints: readonly NamedWaypoint[];
}

/** What the search offers before the rider types. */
export function PlaceShortcuts({ waypoints, position, onChoose }: PlaceShortcutsProps): ReactNode {
  const [start] = waypoints;
  return (
    <>
      <OwnPositionRow position={position} onChoose={onChoose} />
      {start && waypoints.length > 1 && !isRoundTrip(waypoints) && (
        <PlaceRow
          icon={Repeat}
          title={`Back to ${start.name}`}
          subtitle="Make it a round trip"
          onPress={() => onChoose(start)}
        />
      )}
      <StateMessage
        icon={MapPin}
        tone="neutral"
        title="Find a place"
        message="Towns, passes, viewpoints, cafés, fuel and places to stay."
      />
    </>
  );
}
