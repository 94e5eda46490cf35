import { type ReactNode, useRef } from "react";
import { type FlatList, useWindowDimensions, View } from "react-native";
import ReorderableList from "react-native-reorderable-list";

import type { RouteStatus } from "../core/routeStatus";
import { MAX_WAYPOINT_COUNT, type NamedWaypoint } from "../core/waypoints";
import type { Itinerary } from "../hooks/useItinerary";
import { EditableWaypointRow, WAYPOINT_ROW_HEIGHT } from "./EditableWaypointRow";

const MAX_HEIGHT_RATIO = 0.3;

interface EditableWaypointListProps {
  itinerary: Itinerary;
  status: RouteStatus;
  onSelect: (index: number) => void;
}

export function EditableWaypointList({
  itinerary: { waypoints, moveWaypoint },
  status,
  onSelect,
}: EditableWaypointListProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const listRef = useRef<FlatList<NamedWaypoint>>(null);
  const previousCountRef = useRef(waypoints.length);
  // The half row shows that the list scrolls.
  const visibleRowCount = Math.ceil((windowHeight * MAX_HEIGHT_RATIO) / WAYPOINT_ROW_HEIGHT) - 0.5;

  function scrollToChangedRow(): void {
    if (status.type === "legFailed") {
      listRef.current?.scrollToOffset({ offset: status.legIndex * WAYPOINT_ROW_HEIGHT });
    } else if (waypoints.length > previousCountRef.current) {
      listRef.current?.scrollToEnd();
    }
    previousCountRef.current = waypoints.length;
  }

  return (
    <View
      className={`border-y ${waypoints.length > visibleRowCount ? "border-border" : "border-transparent"}`}
    >
      <ReorderableList
        ref={listRef}
        data={waypoints}
        keyExtractor={(waypoint) => waypoint.id}
        initialNumToRender={MAX_WAYPOINT_COUNT}
        style={{ maxHeight: visibleRowCount * WAYPOINT_ROW_HEIGHT }}
        onContentSizeChange={scrollToChangedRow}
        onReorder={({ from, to }) => moveWaypoint(from, to)}
        renderItem={({ item, index }) => (
          <EditableWaypointRow
            name={item.name}
            index={index}
            waypointCount={waypoints.length}
            status={status}
            onPress={() => onSelect(index)}
          />
        )}
      />
    </View>
  );
}
