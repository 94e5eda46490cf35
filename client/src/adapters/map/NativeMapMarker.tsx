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
  accessibilityLabel,
  children,
  ...markerProps
}: MapMarkerProps): ReactNode {
  const appearance = `${useThemeName()} ${appearanceKey}`;
  const [drawnAppearance, setDrawnAppearance] = useState<string | null>(null);
  // Apple's map enlarges a marker but never shrinks it, which would leave `children` off center.
  const [largestSize, setLargestSize] = useState({ width: 0, height: 0 });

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
      <View
        collapsable={false}
        // Marker ignores accessibility props, but iOS puts this view on the screen.
        accessible
        accessibilityLabel={accessibilityLabel}
        aria-hidden={accessibilityLabel === undefined}
        className="items-center justify-center"
        style={{ minWidth: largestSize.width, minHeight: largestSize.height }}
        onLayout={({ nativeEvent }) => setLargestSize(nativeEvent.layout)}
      >
        {children}
      </View>
    </Marker>
  );
}
