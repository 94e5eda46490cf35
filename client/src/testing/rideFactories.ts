import type { ChatMessageResponse, LivePosition, MessageKind, ServerFrame } from "../api/generated";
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
  const sender = buildRider(nickname);
  return {
    id: `${sender.id}-${kind}`,
    clientId: `${sender.id}-${kind}`,
    tourId: "garraf",
    senderId: sender.id,
    sender,
    kind,
    text: kind,
    position: { lat: 41.31, lon: 2 },
    createdAt: new Date().toISOString(),
  };
}
