import type { TourCreateRequest, TourResponse } from "../../client/src/api/generated";
import type { Rider } from "./rider";

export const GAVA = { name: "Gavà", lat: 41.305, lon: 2.006 };
export const BEGUES = { name: "Begues", lat: 41.333, lon: 1.925 };
export const VALLIRANA = { name: "Vallirana", lat: 41.388, lon: 1.932 };

interface TourOptions extends Partial<TourCreateRequest> {
  /** On an invite-only tour, these riders only ask to join. */
  members?: Rider[];
}

/** Creates a public tour that starts in an hour, so that its host can start the ride. */
export async function createTour(host: Rider, { members = [], ...overrides }: TourOptions = {}) {
  const tour: TourResponse = await host.callApi("POST", "/tours", {
    title: "Garraf bends",
    startAt: new Date(Date.now() + 3_600_000).toISOString(),
    visibility: "public",
    waypoints: [GAVA, BEGUES, VALLIRANA],
    ...overrides,
  });
  for (const member of members) await member.callApi("POST", `/tours/${tour.id}/join`);
  return tour;
}
