import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Search from "lucide-react-native/icons/search";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { ActionSheet, type SheetAction } from "../../../components/overlays/ActionSheet";
import type { Itinerary } from "../hooks/useItinerary";

interface WaypointActionSheetProps {
  itinerary: Itinerary;
  index: number;
  onChangePlace: (waypointId: string) => void;
  onClose: () => void;
}

export function WaypointActionSheet({
  itinerary: { waypoints, moveWaypoint, removeWaypoint },
  index,
  onChangePlace,
  onClose,
}: WaypointActionSheetProps): ReactNode {
  const waypoint = waypoints[index];
  if (!waypoint) return null;

  // The two moves are the alternative to dragging for riders who use a screen reader.
  const actions: (SheetAction | false)[] = [
    { title: "Change place", icon: Search, onPress: () => onChangePlace(waypoint.id) },
    index > 0 && { title: "Move up", icon: ArrowUp, onPress: () => moveWaypoint(index, index - 1) },
    index < waypoints.length - 1 && {
      title: "Move down",
      icon: ArrowDown,
      onPress: () => moveWaypoint(index, index + 1),
    },
    {
      title: "Remove",
      icon: Trash,
      isDestructive: true,
      onPress: () => removeWaypoint(waypoint.id),
    },
  ];
  return (
    <ActionSheet
      title={waypoint.name}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
