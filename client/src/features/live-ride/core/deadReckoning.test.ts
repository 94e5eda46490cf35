import { buildGridRoute, convertGridPoint, type GridPoint } from "../../../testing/guidanceRoutes";
import { matchToRoute } from "../../guidance/core/routeMatching";
import { estimateCoordinate } from "./deadReckoning";
import type { RiderPosition } from "./riders";

const route = buildGridRoute([0, 0], [0, 1000], [1000, 1000]);
const startMatch = matchToRoute(route, { ...route.start, heading: 0 });

/** By default, the rider reported at time 0, heading north at 20 m/s. */
function buildRiderAt(point: GridPoint, overrides: Partial<RiderPosition> = {}) {
  const position = { ...convertGridPoint(point), heading: 0, speedMps: 20, ts: 0, ...overrides };
  return { userId: "pau", position, match: matchToRoute(route, position, startMatch) };
}

function matchGridPoint(point: GridPoint) {
  const { lat, lon } = convertGridPoint(point);
  return { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
}

const AFTER_2_S = { route, ownFixTime: 2000, now: 2500 };

it("advances a rider to the time of this phone's fix", () => {
  expect(estimateCoordinate(buildRiderAt([0, 500]), AFTER_2_S)).toEqual(matchGridPoint([0, 540]));
});

it("advances a rider to the present on a phone without a fix", () => {
  const context = { route, ownFixTime: undefined, now: 2500 };

  expect(estimateCoordinate(buildRiderAt([0, 500]), context)).toEqual(matchGridPoint([0, 550]));
});

it("follows the route around a bend", () => {
  expect(estimateCoordinate(buildRiderAt([0, 990]), AFTER_2_S)).toEqual(matchGridPoint([30, 1000]));
});

it("keeps a rider's offset from the route", () => {
  expect(estimateCoordinate(buildRiderAt([30, 500]), AFTER_2_S)).toEqual(matchGridPoint([30, 540]));
});

it("stops at the end of the route", () => {
  const rider = buildRiderAt([990, 1000], { heading: 90 });

  expect(estimateCoordinate(rider, AFTER_2_S)).toEqual(matchGridPoint([1000, 1000]));
});

it.each<[string, GridPoint, Partial<RiderPosition>]>([
  ["has stopped", [0, 500], { heading: null, speedMps: 0.8 }],
  ["has no speed", [0, 500], { speedMps: null }],
  ["is off the route", [200, 500], {}],
  ["rides the wrong way", [0, 500], { heading: 180 }],
  ["reported after this phone's fix", [0, 500], { ts: 2400 }],
  ["reported 5 s ago", [0, 500], { ts: -2500 }],
])("does not move a rider who %s", (_description, point, overrides) => {
  const rider = buildRiderAt(point, overrides);

  expect(estimateCoordinate(rider, AFTER_2_S)).toEqual(convertGridPoint(point));
});
