import type { StampSpotResponse, StampTourResponse } from "../api/generated";

export const BEGUES_SPOT: StampSpotResponse = {
  id: "begues",
  stampTourId: "hill-towns",
  order: 0,
  name: "Begues",
  lat: 41.33,
  lon: 1.92,
  radiusM: 100,
};

export const GELIDA_SPOT: StampSpotResponse = {
  ...BEGUES_SPOT,
  id: "gelida",
  order: 1,
  name: "Gelida",
  lat: 41.44,
  lon: 1.86,
};

export function buildStampTour(overrides: Partial<StampTourResponse> = {}): StampTourResponse {
  return {
    id: "hill-towns",
    title: "Hill towns",
    description: "",
    spots: [BEGUES_SPOT, GELIDA_SPOT],
    checkIns: [],
    ...overrides,
  };
}
