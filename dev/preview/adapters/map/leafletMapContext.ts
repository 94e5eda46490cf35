import type * as leaflet from "leaflet";
import { createContext, use } from "react";

export const LeafletMapContext = createContext<leaflet.Map | null>(null);

export function useLeafletMap(): leaflet.Map {
  const map = use(LeafletMapContext);
  if (map === null) throw new Error("useLeafletMap was called outside LeafletMapSurface");
  return map;
}
