import * as leaflet from "leaflet";
import { type ReactNode, useEffect, useState } from "react";
import { createPortal } from "react-dom";

import type { MapMarkerProps } from "../../../../client/src/ports/Map";
import { useLeafletMap } from "./leafletMapContext";

function createMarker(): { marker: leaflet.Marker; element: HTMLElement } {
  const element = document.createElement("div");
  const icon = leaflet.divIcon({ html: element, className: "", iconSize: [0, 0] });
  return { marker: leaflet.marker([0, 0], { icon, keyboard: false }), element };
}

export function LeafletMapMarker({
  coordinate: { lat, lon },
  accessibilityLabel,
  zIndex = 0,
  onPress,
  children,
}: MapMarkerProps): ReactNode {
  const map = useLeafletMap();
  const [{ marker, element }] = useState(createMarker);

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    // Leaflet adds the marker's y position to the offset.
    marker.setLatLng([lat, lon]).setZIndexOffset(zIndex * 10_000);
  }, [marker, lat, lon, zIndex]);

  return createPortal(
    <div
      role={onPress ? "button" : "img"}
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
      data-testid="map-marker"
      data-coordinate={`${lat},${lon}`}
      onClick={onPress}
      style={{ position: "absolute", width: "max-content", transform: "translate(-50%, -50%)" }}
    >
      {children}
    </div>,
    element,
  );
}
