import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Marker } from "react-native-maps";

import type { MapMarkerProps } from "../../ports/Map";
import { useThemeName } from "../../theme/useThemeColors";
import { convertToLatLng } from "./latLng";

const REDRAW_DURATION_MS = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapMarker({
  coordinate,
  appearanceKey,
  children,
  ...markerProps
}: MapMarkerProps): ReactNode {
  const appearance = `${useThemeName()} ${appearanceKey}`;
  const [drawnAppearance, setDrawnAppearance] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), REDRAW_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setDrawnAppearance(null);
    };
  }, [appearance]);

  return (
    <Marker
      {...markerProps}
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      // A marker flickers while this is on, and never redraws while it is off.
      tracksViewChanges={drawnAppearance !== appearance}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
