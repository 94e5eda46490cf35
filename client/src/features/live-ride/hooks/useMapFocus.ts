import { useLocalSearchParams } from "expo-router";
import { useMemo, useState } from "react";

import { useAccount } from "../../../services/useAccount";
import { usePermissionStatus } from "../../../services/useServices";
import type { MapFocus } from "../core/mapFocus";

/** A signal's "Show on map" link passes `lat` and `lon`. */
function useDefaultFocus(): MapFocus {
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const { userId } = useAccount();
  const hasLocation = usePermissionStatus("location") === "granted";

  return useMemo(() => {
    const coordinate = { lat: Number(lat), lon: Number(lon) };
    const isValid = Math.abs(coordinate.lat) <= 90 && Math.abs(coordinate.lon) <= 180;
    if (isValid) return { kind: "signal", coordinate };
    return hasLocation ? { kind: "rider", userId } : { kind: "group" };
  }, [lat, lon, userId, hasLocation]);
}

/** The rider's choice lasts until a new link, or a change of permission, changes the default. */
export function useMapFocus(): [MapFocus, (focus: MapFocus) => void] {
  const defaultFocus = useDefaultFocus();
  const [appliedDefault, setAppliedDefault] = useState(defaultFocus);
  const [focus, setFocus] = useState(defaultFocus);
  if (defaultFocus !== appliedDefault) {
    setAppliedDefault(defaultFocus);
    setFocus(defaultFocus);
  }
  return [focus, setFocus];
}
