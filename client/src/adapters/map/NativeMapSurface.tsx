import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { type Region } from "react-native-maps";

import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../core/geometry";
import { MAP_BOUNDS_MARGIN, type MapCamera, type MapSurfaceProps } from "../../ports/Map";
import { MAP_COLORS_BY_THEME } from "../../theme/mapColors";
import { useThemeName } from "../../theme/useThemeColors";
import { buildGoogleMapStyle } from "./googleMapStyle";
import { convertToLatLng } from "./latLng";

// Apple's camera has an altitude instead of a zoom. It halves with each zoom level.
const ALTITUDE_AT_ZOOM_ZERO_M = 180_000_000;

const EDGE_PADDING = {
  top: MAP_BOUNDS_MARGIN,
  right: MAP_BOUNDS_MARGIN,
  bottom: MAP_BOUNDS_MARGIN,
  left: MAP_BOUNDS_MARGIN,
};

function moveCamera(map: MapView, camera: MapCamera, isAnimated: boolean): void {
  if ("bounds" in camera) {
    const { south, west, north, east } = camera.bounds;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    map.fitToCoordinates(corners, { edgePadding: EDGE_PADDING, animated: isAnimated });
    return;
  }
  const target = {
    center: convertToLatLng(camera.center),
    zoom: camera.zoom,
    altitude: ALTITUDE_AT_ZOOM_ZERO_M / 2 ** camera.zoom,
  };
  if (isAnimated) map.animateCamera(target);
  else map.setCamera(target);
}

export function NativeMapSurface({
  camera,
  padding,
  onLongPress,
  onGesture,
  onViewportChange,
  children,
}: MapSurfaceProps): ReactNode {
  const themeName = useThemeName();
  const mapStyle = useMemo(() => buildGoogleMapStyle(MAP_COLORS_BY_THEME[themeName]), [themeName]);
  const mapRef = useRef<MapView>(null);
  const hasMovedRef = useRef(false);
  const [isMapLoaded, setIsMapLoaded] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const visibleHeight = height - padding.top - padding.bottom;
  // Android throws if the padding or the camera changes earlier, or if bounds have no room.
  const isReady = isMapLoaded && height > 0;
  const hasRoom = visibleHeight > 2 * MAP_BOUNDS_MARGIN;

  useEffect(() => {
    if (!isReady || !hasRoom || camera === null || mapRef.current === null) return;
    moveCamera(mapRef.current, camera, hasMovedRef.current);
    hasMovedRef.current = true;
  }, [isReady, hasRoom, camera, padding]);

  function reportViewport({ latitude, longitude, longitudeDelta }: Region): void {
    const widthM = longitudeDelta * METERS_PER_DEGREE * Math.cos(latitude * RADIANS_PER_DEGREE);
    const center = { lat: latitude, lon: longitude };
    onViewportChange?.({ center, metersPerPoint: widthM / width, width, height: visibleHeight });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      mapPadding={isReady ? { ...padding, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsMapLoaded(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onRegionChangeComplete={reportViewport}
      onPanDrag={onGesture}
      // A double tap or a pinch around one point is no drag, and Apple's map has no `isGesture`.
      onDoublePress={onGesture}
      onTouchStart={({ nativeEvent }) => {
        if (nativeEvent.touches.length > 1) onGesture?.();
      }}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {children}
    </MapView>
  );
}
