import "leaflet/dist/leaflet.css";

import * as leaflet from "leaflet";
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from "react";

import {
  MAP_BOUNDS_MARGIN,
  type MapCamera,
  type MapPadding,
  type MapSurfaceProps,
  type MapViewport,
} from "../../../../client/src/ports/Map";
import { MAP_COLORS_BY_THEME, type MapColors } from "../../../../client/src/theme/mapColors";
import { useThemeName } from "../../../../client/src/theme/useThemeColors";
import { createLabelLayer, createShapeLayer, useBaseMapFeatures } from "./baseMap";
import { LeafletMapContext } from "./leafletMapContext";
import { useLongPress } from "./useLongPress";

const MAP_OPTIONS: leaflet.MapOptions = {
  center: [0, 0],
  zoom: 2,
  zoomSnap: 0,
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
  keyboard: false,
};

function moveCamera(map: leaflet.Map, camera: MapCamera, padding: MapPadding): void {
  if ("bounds" in camera) {
    const { south, west, north, east } = camera.bounds;
    map.fitBounds(leaflet.latLngBounds([south, west], [north, east]), {
      paddingTopLeft: [MAP_BOUNDS_MARGIN, padding.top + MAP_BOUNDS_MARGIN],
      paddingBottomRight: [MAP_BOUNDS_MARGIN, padding.bottom + MAP_BOUNDS_MARGIN],
      maxZoom: 17,
      animate: false,
    });
    return;
  }
  const { center, zoom } = camera;
  const point = map
    .project([center.lat, center.lon], zoom)
    .add([0, (padding.bottom - padding.top) / 2]);
  map.setView(map.unproject(point, zoom), zoom, { animate: false });
}

function measureViewport(map: leaflet.Map, padding: MapPadding): MapViewport {
  const size = map.getSize();
  const height = size.y - padding.top - padding.bottom;
  const centerPoint = leaflet.point(size.x / 2, padding.top + height / 2);
  const center = map.containerPointToLatLng(centerPoint);
  return {
    center: { lat: center.lat, lon: center.lng },
    metersPerPoint: center.distanceTo(map.containerPointToLatLng(centerPoint.add([1, 0]))),
    width: size.x,
    height,
  };
}

function useMapEvents(map: leaflet.Map | null, eventNames: string, listener?: () => void): void {
  const handleEvent = useEffectEvent(() => listener?.());

  useEffect(() => {
    const handler = (): void => handleEvent();
    map?.on(eventNames, handler);
    return () => {
      map?.off(eventNames, handler);
    };
  }, [map, eventNames]);
}

function useBaseMap(map: leaflet.Map | null, colors: MapColors): void {
  const features = useBaseMapFeatures();

  useEffect(() => {
    if (map === null || features === undefined) return;
    const shapes = createShapeLayer(features, colors).addTo(map);
    const labels = leaflet.layerGroup().addTo(map);
    const updateLabels = (): void => {
      labels.clearLayers().addLayer(createLabelLayer(features, map));
    };
    updateLabels();
    map.on("zoomend", updateLabels);
    return () => {
      map.off("zoomend", updateLabels).removeLayer(shapes).removeLayer(labels);
    };
  }, [map, features, colors]);
}

export function LeafletMapSurface({
  camera,
  padding,
  onLongPress,
  onGesture,
  onViewportChange,
  children,
}: MapSurfaceProps): ReactNode {
  const colors = MAP_COLORS_BY_THEME[useThemeName()];
  const [map, setMap] = useState<leaflet.Map | null>(null);
  const [height, setHeight] = useState(0);
  useBaseMap(map, colors);
  useLongPress(map, onLongPress);
  useMapEvents(map, "dragstart dblclick", onGesture);
  useMapEvents(map, "moveend", () => map && onViewportChange?.(measureViewport(map, padding)));

  const attachMap = useCallback((container: HTMLDivElement) => {
    const attachedMap = leaflet.map(container, MAP_OPTIONS);
    const observer = new ResizeObserver(() => {
      attachedMap.invalidateSize();
      setHeight(container.clientHeight);
    });
    observer.observe(container);
    setMap(attachedMap);
    return () => {
      observer.disconnect();
      attachedMap.remove();
    };
  }, []);

  useEffect(() => {
    const hasRoom = height > padding.top + padding.bottom + 2 * MAP_BOUNDS_MARGIN;
    if (map !== null && camera !== null && hasRoom) moveCamera(map, camera, padding);
  }, [map, camera, padding, height]);

  return (
    <>
      <div
        ref={attachMap}
        style={{ background: colors.land, color: colors.label }}
        onWheelCapture={onGesture}
      />
      {map && <LeafletMapContext value={map}>{children}</LeafletMapContext>}
    </>
  );
}
