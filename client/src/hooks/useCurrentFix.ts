import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import type { LocationFix } from "../ports/LocationProvider";
import { useIsLocationGranted, useServices } from "../services/useServices";

/** The latest fix while the screen is focused. Null before the first, and without permission. */
export function useCurrentFix(): LocationFix | null {
  const { location } = useServices();
  const [fix, setFix] = useState(() => location.getRecentFix());
  useFocusEffect(
    useCallback(
      () => location.subscribe("foreground", (fixes) => setFix(fixes.at(-1) ?? null)),
      [location],
    ),
  );
  return useIsLocationGranted() ? fix : null;
}
