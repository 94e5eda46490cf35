import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import type { MapPadding, MapSurfaceProps } from "../../ports/Map";
import { useAdapters } from "../../services/useServices";
import { Text } from "../Text";

interface MapViewProps extends Omit<MapSurfaceProps, "padding"> {
  padding?: Partial<MapPadding>;
}

/** Fills its parent. Routes and place names come from OpenStreetMap, so every map credits it. */
export function MapView({ padding = {}, ...surfaceProps }: MapViewProps): ReactNode {
  const { Surface } = useAdapters().map;
  const { top = 0, bottom = 0 } = padding;
  const stablePadding = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <View testID="map" className="absolute inset-0 bg-background">
      <Surface {...surfaceProps} padding={stablePadding} />
      <View
        className="pointer-events-none absolute right-3 rounded-full bg-background px-1.5"
        style={{ bottom: bottom + 4 }}
      >
        <Text color="muted" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 14 }}>
          © OpenStreetMap contributors
        </Text>
      </View>
    </View>
  );
}
