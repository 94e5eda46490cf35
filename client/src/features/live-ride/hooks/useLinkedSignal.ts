import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";

import { type LocatedSignal, SIGNAL_KINDS } from "../../chat/core/signals";

/** The signal in a "Show on map" link. */
export function useLinkedSignal(): LocatedSignal | null {
  const { signal, lat, lon } = useLocalSearchParams<{
    signal?: string;
    lat?: string;
    lon?: string;
  }>();
  return useMemo(() => {
    const kind = SIGNAL_KINDS.find((candidate) => candidate === signal);
    const coordinate = { lat: Number(lat), lon: Number(lon) };
    const isInRange = Math.abs(coordinate.lat) <= 90 && Math.abs(coordinate.lon) <= 180;
    return kind !== undefined && isInRange ? { kind, coordinate } : null;
  }, [signal, lat, lon]);
}
