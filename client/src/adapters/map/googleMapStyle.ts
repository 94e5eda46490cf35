import type { MapStyleElement } from "react-native-maps";

import type { MapColors } from "../../theme/mapColors";

/** Android only. Apple's map follows the system theme by itself. */
export function buildGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  const geometryColors = {
    all: colors.land,
    "landscape.man_made": colors.urban,
    "poi.park": colors.wood,
    water: colors.water,
    road: colors.minorRoad,
    "road.arterial": colors.majorRoad,
    "road.highway": colors.majorRoad,
    "road.highway.controlled_access": colors.motorway,
  };
  return [
    ...Object.entries(geometryColors).map(([featureType, color]) => ({
      featureType,
      elementType: "geometry",
      stylers: [{ color }],
    })),
    { elementType: "labels.text.fill", stylers: [{ color: colors.label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.land }] },
    { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
  ];
}
