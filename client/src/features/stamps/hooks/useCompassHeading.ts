import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { logError } from "../../../core/logging";
import { useAdapters } from "../../../services/useServices";

/** Needs location permission. Null before the first reading, and on a phone without a compass. */
export function useCompassHeading(): number | null {
  const { location } = useAdapters();
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      const subscription = location
        .watchHeading((degrees) => setHeadingDegrees(Math.round(degrees)))
        .catch((error: unknown) => logError("watchHeading", error));
      return () => void subscription.then((stopWatching) => stopWatching?.());
    }, [location]),
  );
  return headingDegrees;
}
