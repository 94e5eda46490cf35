import type { LatLng } from "react-native-maps";

import type { Coordinate } from "../../core/geometry";

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}
