import { useQuery } from "@tanstack/react-query";

import type { CoveredRegionResponse } from "../api/generated";
import { getCoveredRegionOptions } from "../api/generated/@tanstack/react-query.gen";
import type { Bounds } from "../core/geometry";

function convertToBounds({ minLat, minLon, maxLat, maxLon }: CoveredRegionResponse): Bounds {
  return { south: minLat, west: minLon, north: maxLat, east: maxLon };
}

/** The area in which the server has roads. */
export function useCoveredBounds(): Bounds | undefined {
  return useQuery({ ...getCoveredRegionOptions(), select: convertToBounds }).data;
}
