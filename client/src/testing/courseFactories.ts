import type { CourseResponse } from "../api/generated";
import { encodePolyline, offsetCoordinate } from "../core/geometry";
import type { LocationFix } from "../ports/LocationProvider";
import { buildFix, buildRider } from "./factories";

const START = { lat: 41.3, lon: 2 };

/** A fix `northM` north of the start, `timeS` into the ride. */
export function buildRideFix(northM: number, timeS: number, overrides: Partial<LocationFix> = {}) {
  return buildFix({ ...offsetCoordinate(START, northM, 0), ts: timeS * 1000, ...overrides });
}

/** One fix a second, due north at 10 m/s. */
export function buildRideFixes(
  distanceM: number,
  { fromM = 0, fromS = fromM / 10 }: { fromM?: number; fromS?: number } = {},
) {
  return Array.from({ length: distanceM / 10 + 1 }, (_, index) =>
    buildRideFix(fromM + index * 10, fromS + index),
  );
}

export function buildCourse(overrides: Partial<CourseResponse> = {}): CourseResponse {
  const { owner = buildRider("Marta") } = overrides;
  const polylines = [encodePolyline([START, offsetCoordinate(START, 36_000, 0)])];
  return {
    id: "ordal",
    ownerId: owner.id,
    owner,
    name: "Ordal pass",
    isPublic: false,
    createdAt: "2027-01-02T10:00:00Z",
    startedAt: "2027-01-02T09:00:00Z",
    distanceM: 36_000,
    durationS: 3000,
    movingTimeS: 2400,
    elevationGainM: 400,
    useCount: 0,
    postReferenceCount: 0,
    thumbnailPolylines: polylines,
    polylines,
    sharedPolylines: polylines,
    elevationProfileM: [100, 500, 200],
    points: null,
    ...overrides,
  };
}
