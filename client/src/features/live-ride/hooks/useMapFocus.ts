import { useMemo, useState } from "react";

import { useAccount } from "../../../services/useAccount";
import { useIsLocationGranted } from "../../../services/useServices";
import type { MapFocus } from "../core/mapFocus";
import { useLinkedSignal } from "./useLinkedSignal";

function useDefaultFocus(): MapFocus {
  const signal = useLinkedSignal();
  const { userId } = useAccount();
  const isLocationGranted = useIsLocationGranted();

  return useMemo(() => {
    if (signal) return { kind: "signal", signal };
    return isLocationGranted ? { kind: "rider", userId } : { kind: "group" };
  }, [signal, userId, isLocationGranted]);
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
