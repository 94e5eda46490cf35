import type { ChatMessageResponse, LivePosition, MessageKind, ServerFrame } from "../api/generated";
import type { RiderPosition, RidersById, TrackedRider } from "../features/live-ride/core/riders";
import { buildMessage } from "./chatFactories";
import { buildFix, buildRider } from "./factories";
import { buildManeuver, convertGridPoint, encodeGridPath } from "./guidanceRoutes";
import { buildMember, buildTour } from "./tourFactories";

export const RIDE_MEMBERS = [
  buildMember("Marta", { role: "host", joinOrder: 0 }),
  buildMember("Jordi", { joinOrder: 1 }),
  buildMember("Pau", { joinOrder: 2 }),
];

/** Its route runs 5 km north, turns right, and ends 1 km later. */
export function buildLiveTour(overrides: Parameters<typeof buildTour>[0] = {}) {
  const maneuvers = [
    buildManeuver("depart", 0),
    buildManeuver("right", 1, "Turn right onto BV-2041"),
    buildManeuver("arrive", 2),
  ];
  return buildTour({
    status: "live",
    routePolyline: encodeGridPath([0, 0], [0, 5000], [1000, 5000]),
    legs: [{ distanceM: 6000, durationS: 600, maneuvers }],
    ...overrides,
  });
}

/** A fix of a rider who is heading north, `progressM` along the route. */
export function buildRidingFix(progressM: number) {
  return buildFix({ ...convertGridPoint([0, progressM]), speedMps: 20, courseDegrees: 0 });
}

export function buildPositionFrame(
  progressByUserId: Record<string, number>,
  { isSnapshot = false, ts = Date.now() } = {},
): ServerFrame {
  const positions = Object.entries(progressByUserId).map(([userId, progressM]): LivePosition => ({
    ...convertGridPoint([0, progressM]),
    userId,
    tourId: "garraf",
    heading: 0,
    speedMps: 20,
    ts,
  }));
  return { type: "position", isSnapshot, positions };
}

export function buildSignal(nickname: string, kind: MessageKind): ChatMessageResponse {
  return buildMessage(`${nickname}: ${kind}`, {
    tourId: "garraf",
    sender: buildRider(nickname),
    kind,
    position: { lat: 41.31, lon: 2 },
  });
}

export function buildTrackedRider(
  userId: string,
  progressM: number | null,
  { isOnRoute = true, ...position }: Partial<RiderPosition> & { isOnRoute?: boolean } = {},
): TrackedRider {
  const origin = convertGridPoint([0, 0]);
  return {
    userId,
    position: { ...origin, heading: 0, speedMps: 20, ts: 0, ...position },
    match: {
      isOnRoute,
      isWrongWay: false,
      progressM,
      nearestCoordinate: origin,
      hasDeparted: true,
    },
  };
}

export function indexRiders(...riders: TrackedRider[]): RidersById {
  return new Map(riders.map((rider) => [rider.userId, rider]));
}
