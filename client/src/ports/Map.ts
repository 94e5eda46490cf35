import type { ComponentType, ReactNode } from "react";

import type { Bounds, Coordinate } from "../core/geometry";

/** North is always up. At zoom 15 a phone shows about 1.4 km across. */
export type MapCamera = { bounds: Bounds } | { center: Coordinate; zoom: number };

/** The room that bounds leave for markers, in points. */
export const MAP_BOUNDS_MARGIN = 32;

/** The heights, in points, that controls and sheets cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** The part of the map that the padding leaves visible. `width` and `height` are in points. */
export interface MapViewport {
  center: Coordinate;
  metersPerPoint: number;
  width: number;
  height: number;
}

export interface MapSurfaceProps {
  /** The map moves when this object or `padding` changes. Null leaves it where it is. */
  camera: MapCamera | null;
  padding: MapPadding;
  onLongPress?: (coordinate: Coordinate) => void;
  /** Called when the rider drags or zooms the map. */
  onGesture?: () => void;
  /** Called after each movement of the map. */
  onViewportChange?: (viewport: MapViewport) => void;
  children?: ReactNode;
}

export interface MapPolylineProps {
  path: readonly Coordinate[];
  color: string;
  width: number;
  zIndex: number;
  isDashed?: boolean;
}

export interface MapMarkerProps {
  /** The center of `children` is placed here. */
  coordinate: Coordinate;
  /** Must change whenever `children` look different, since the phone draws them as a bitmap. */
  appearanceKey: string;
  /** Without one, screen readers skip the marker. */
  accessibilityLabel?: string;
  zIndex?: number;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapComponents {
  Surface: ComponentType<MapSurfaceProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Marker: ComponentType<MapMarkerProps>;
}
