import type { TourResponse } from "../../client/src/api/generated";
import { offsetCoordinate } from "../../client/src/core/geometry";
import { buildGuidanceRoute } from "../../client/src/features/guidance/core/guidanceRoute";
import type { SimulatedFix } from "../../dev/preview/simulation/simulator";
import type { Phone } from "./phone";
import type { Rider } from "./rider";
import { createTour } from "./tours";

export async function createLiveTour(host: Rider, members: Rider[]): Promise<TourResponse> {
  const tour = await createTour(host, { members });
  return host.callApi("POST", `/tours/${tour.id}/start`);
}

/** The fix of a rider who is riding at 62 km/h, `progressM` along the tour's route. */
export function buildFixOnRoute(tour: TourResponse, progressM: number): SimulatedFix {
  const segment = buildGuidanceRoute(tour)
    .sections.flatMap(({ segments }) => segments)
    .findLast((each) => each.progressM <= progressM);
  if (segment === undefined) throw new Error(`progressM=${progressM} is before the route's start`);
  const { start, directionDegrees } = segment;
  const coordinate = offsetCoordinate(start, progressM - segment.progressM, directionDegrees);
  return { ...coordinate, speedMps: 17.2, courseDegrees: directionDegrees };
}

export function getRiderMarker(phone: Phone, nickname: string) {
  return phone.page.getByTestId("map-marker").and(phone.page.getByLabel(`${nickname} ·`));
}
