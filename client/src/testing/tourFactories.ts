import type MockAdapter from "axios-mock-adapter";

import type {
  TourMemberResponse,
  TourOrPreviewResponse,
  TourPreviewResponse,
  TourResponse,
} from "../api/generated";
import { buildPage, buildRider } from "./factories";

// From Gavà to Begues, with one point in between.
const ROUTE_POLYLINE = "_xbxmAoecyB_jZnp{@_mV~v|A";

export function buildMember(
  nickname: string,
  overrides: Partial<TourMemberResponse> = {},
): TourMemberResponse {
  const user = buildRider(nickname);
  return {
    userId: user.id,
    user,
    role: "rider",
    status: "joined",
    joinedAt: "2027-01-01T00:00:00Z",
    joinOrder: 1,
    ...overrides,
  };
}

/** A planned public tour that the current user has joined, and hosts unless `host` is given. */
export function buildTour({
  host = buildRider("Marta"),
  ...overrides
}: Partial<TourResponse> = {}): TourResponse {
  return {
    access: "full",
    id: "garraf",
    hostId: host?.id ?? null,
    host,
    title: "Garraf bends",
    description: "",
    startAt: new Date(Date.now() + 3_600_000).toISOString(),
    startedAt: null,
    createdAt: "2027-01-01T00:00:00Z",
    visibility: "public",
    status: "planned",
    viewerStatus: "joined",
    memberCount: 1,
    firstMembers: host ? [buildMember(host.nickname, { role: "host", joinOrder: 0 })] : [],
    distanceM: 7200,
    durationS: 600,
    routePolyline: ROUTE_POLYLINE,
    thumbnailPolyline: ROUTE_POLYLINE,
    startName: "Gavà",
    endName: "Begues",
    legs: [{ distanceM: 7200, durationS: 600, maneuvers: [] }],
    waypoints: [
      { id: "gava", order: 0, kind: "start", name: "Gavà", lat: 41.306, lon: 2.001 },
      { id: "begues", order: 1, kind: "end", name: "Begues", lat: 41.332, lon: 1.922 },
    ],
    ...overrides,
  };
}

export function buildTourPreview(
  overrides: Partial<TourPreviewResponse> = {},
): TourPreviewResponse {
  const { id, hostId, host, title, startAt, status, distanceM } = buildTour({
    host: buildRider("Jordi"),
  });
  return {
    id,
    hostId,
    host,
    title,
    startAt,
    status,
    distanceM,
    access: "preview",
    visibility: "invite_only",
    viewerStatus: null,
    ...overrides,
  };
}

/** Serves a tour and its members. Assign to the result's fields to change later responses. */
export function serveTour(
  api: MockAdapter,
  tour: TourOrPreviewResponse,
  members: TourMemberResponse[] = [],
) {
  const state = { tour, members };
  api.onGet(`/tours/${tour.id}`).reply(() => [200, state.tour]);
  api.onGet(`/tours/${tour.id}/members`).reply(({ params }) => {
    const items = state.members.filter((member) => member.status === params.status);
    return [200, buildPage(items)];
  });
  return state;
}
