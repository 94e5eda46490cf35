import { type ReactNode, useMemo } from "react";

import { createFittingCamera } from "../../../components/map/camera";
import { MapView } from "../../../components/map/MapView";
import { RouteLine } from "../../../components/map/RouteLine";
import { WaypointPins } from "../../../components/map/WaypointPins";
import { decodePolyline } from "../../../core/geometry";
import type { MapPadding } from "../../../ports/Map";

interface CourseMapProps {
  polylines: readonly string[];
  /** The rest of `polylines` is drawn in grey. */
  highlightedPolylines: readonly string[];
  padding: MapPadding;
}

export function CourseMap({ polylines, highlightedPolylines, padding }: CourseMapProps): ReactNode {
  const lines = useMemo(() => polylines.map(decodePolyline), [polylines]);
  const highlightedLines = useMemo(
    () => highlightedPolylines.map(decodePolyline),
    [highlightedPolylines],
  );
  const camera = useMemo(() => createFittingCamera(lines.flat()), [lines]);
  const start = lines.at(0)?.at(0);
  const end = lines.at(-1)?.at(-1);

  return (
    <MapView camera={camera} padding={padding}>
      {lines.map((line, index) => (
        <RouteLine key={index} path={line} variant="dimmed" />
      ))}
      {highlightedLines.map((line, index) => (
        <RouteLine key={index} path={line} />
      ))}
      {start && end && (
        <WaypointPins
          waypoints={[
            { ...start, name: "Start" },
            { ...end, name: "End" },
          ]}
        />
      )}
    </MapView>
  );
}
