import { type ReactNode, useMemo } from "react";
import { Polyline } from "react-native-maps";

import type { MapPolylineProps } from "../../ports/Map";
import { convertToLatLng } from "./latLng";

const DASH_PATTERN = [10, 10];

export function NativeMapPolyline({
  path,
  color,
  width,
  zIndex,
  isDashed,
}: MapPolylineProps): ReactNode {
  const coordinates = useMemo(() => path.map(convertToLatLng), [path]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}
