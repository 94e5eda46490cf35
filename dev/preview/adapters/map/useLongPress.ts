import type * as leaflet from "leaflet";
import { useEffect, useEffectEvent } from "react";

import type { MapSurfaceProps } from "../../../../client/src/ports/Map";

const LONG_PRESS_DURATION_MS = 500;

/** Leaflet has no event for holding the mouse button. */
export function useLongPress(
  map: leaflet.Map | null,
  onLongPress: MapSurfaceProps["onLongPress"],
): void {
  const reportLongPress = useEffectEvent(({ lat, lng }: leaflet.LatLng) =>
    onLongPress?.({ lat, lon: lng }),
  );

  useEffect(() => {
    if (map === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cancelTimer = (): void => clearTimeout(timer);
    const handlers: leaflet.LeafletEventHandlerFnMap = {
      mousedown: ({ latlng }) => {
        timer = setTimeout(() => reportLongPress(latlng), LONG_PRESS_DURATION_MS);
      },
      mouseup: cancelTimer,
      dragstart: cancelTimer,
    };
    map.on(handlers);
    return () => {
      cancelTimer();
      map.off(handlers);
    };
  }, [map]);
}
