import type { ReactNode } from "react";

import type { MapMarkerProps } from "../../ports/Map";
import { useAdapters } from "../../services/useServices";

export function MapMarker(props: MapMarkerProps): ReactNode {
  const { Marker } = useAdapters().map;
  return <Marker {...props} />;
}
