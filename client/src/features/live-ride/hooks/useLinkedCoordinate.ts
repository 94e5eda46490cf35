import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import type { Coordinate } from "../../../core/geometry";

/** The position in a signal's "Show on map" link. */
export function useLinkedCoordinate(): Coordinate | null {
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  return useMemo(() => {
    const coordinate = { lat: Number(lat), lon: Number(lon) };
    return Math.abs(coordinate.lat) <= 90 && Math.abs(coordinate.lon) <= 180 ? coordinate : null;
  }, [lat, lon]);
}
