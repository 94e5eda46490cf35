import { useQuery } from "@tanstack/react-query";
import axios from "axios";
import type { Feature, FeatureCollection, Geometry } from "geojson";
import * as leaflet from "leaflet";

import { useAdapters } from "../../../../client/src/services/useServices";
import type { MapColors } from "../../../../client/src/theme/mapColors";

interface BaseMapProperties {
  kind: string;
  name?: string;
}

type BaseMap = FeatureCollection<Geometry, BaseMapProperties>;
type BaseMapFeature = Feature<Geometry, BaseMapProperties>;

const MIN_LABEL_ZOOM_BY_KIND: Record<string, number> = { city: 0, town: 9, village: 10.5 };

export function useBaseMapFeatures(): BaseMapFeature[] | undefined {
  const { apiUrl } = useAdapters();
  return useQuery({
    queryKey: ["baseMap"],
    queryFn: async () => (await axios.get<BaseMap>(`${apiUrl}/dev/base-map`)).data.features,
    staleTime: Infinity,
    networkMode: "always",
    meta: { isPersisted: false },
  }).data;
}

/** In drawing order. */
function buildStylesByKind(colors: MapColors): Record<string, leaflet.PathOptions> {
  const area = { stroke: false, fillOpacity: 1 };
  return {
    wood: { ...area, color: colors.wood },
    urban: { ...area, color: colors.urban },
    water: { ...area, color: colors.water },
    sea: { ...area, color: colors.water },
    river: { color: colors.water, weight: 2 },
    minor_road: { color: colors.minorRoad, weight: 1.3 },
    major_road: { color: colors.majorRoad, weight: 2 },
    motorway: { color: colors.motorway, weight: 3 },
  };
}

export function createShapeLayer(features: BaseMapFeature[], colors: MapColors): leaflet.Layer {
  const renderer = leaflet.canvas({ pane: "tilePane", padding: 0.5 });
  const layers = Object.entries(buildStylesByKind(colors)).map(([kind, style]) =>
    leaflet.geoJSON(
      features.filter((feature) => feature.properties.kind === kind),
      { style: { ...style, renderer }, interactive: false },
    ),
  );
  return leaflet.layerGroup(layers);
}

/** Labels for the current zoom, without those that would overlap. */
export function createLabelLayer(features: BaseMapFeature[], map: leaflet.Map): leaflet.Layer {
  const layer = leaflet.layerGroup();
  const occupiedPoints: leaflet.Point[] = [];
  for (const { geometry, properties } of features) {
    const minZoom = MIN_LABEL_ZOOM_BY_KIND[properties.kind] ?? Infinity;
    if (geometry.type !== "Point" || map.getZoom() < minZoom) continue;
    const [lon = 0, lat = 0] = geometry.coordinates;
    const point = map.project([lat, lon]);
    const isOverlapping = occupiedPoints.some(
      (other) => Math.abs(other.x - point.x) < 150 && Math.abs(other.y - point.y) < 40,
    );
    if (isOverlapping) continue;
    occupiedPoints.push(point);
    const label = document.createElement("span");
    label.className = "map-label";
    // Drawn by CSS, so that tests which look for a place name find only the app's text.
    label.dataset.name = properties.name;
    label.ariaHidden = "true";
    const icon = leaflet.divIcon({ html: label, className: "", iconAnchor: [0, -22] });
    leaflet
      .marker([lat, lon], { icon, pane: "shadowPane", interactive: false, keyboard: false })
      .addTo(layer);
  }
  return layer;
}
