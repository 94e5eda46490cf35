import * as leaflet from "leaflet";
import { type ReactNode, useEffect } from "react";

import type { MapPolylineProps } from "../../../../client/src/ports/Map";
import { useLeafletMap } from "./leafletMapContext";

const OVERLAY_PANE_Z_INDEX = 400;

export function LeafletMapPolyline({
  path,
  color,
  width,
  zIndex,
  isDashed,
}: MapPolylineProps): ReactNode {
  const map = useLeafletMap();

  useEffect(() => {
    const paneName = `lines-${zIndex}`;
    const pane = map.getPane(paneName) ?? map.createPane(paneName);
    pane.style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
    const line = leaflet.polyline(
      path.map(({ lat, lon }) => [lat, lon]),
      {
        color,
        weight: width,
        pane: paneName,
        dashArray: isDashed ? [6, 10] : undefined,
        interactive: false,
      },
    );
    line.addTo(map);
    return () => {
      line.remove();
    };
  }, [map, path, color, width, zIndex, isDashed]);

  return null;
}
