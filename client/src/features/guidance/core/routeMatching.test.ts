import { calculateDistanceMeters } from "../../../core/geometry";
import { buildGridRoute, convertGridPoint, type GridPoint } from "../../../testing/guidanceRoutes";
import type { GuidanceRoute } from "./guidanceRoute";
import { matchToRoute, type RouteMatch } from "./routeMatching";

const [NORTH, EAST, SOUTH, WEST] = [0, 90, 180, 270];

type Fix = [eastM: number, northM: number, heading?: number];

/** Matches the fixes in order, and returns the last match. */
function matchFixes(route: GuidanceRoute, ...fixes: Fix[]): RouteMatch | undefined {
  let match: RouteMatch | undefined;
  for (const [eastM, northM, heading = null] of fixes) {
    match = matchToRoute(route, { ...convertGridPoint([eastM, northM]), heading }, match);
  }
  return match;
}

describe("on a straight road", () => {
  const points = Array.from({ length: 1001 }, (_, index): GridPoint => [0, index * 10]);
  const route = buildGridRoute(...points);

  it("measures the distance from the start", () => {
    expect(matchFixes(route, [8, 7205, NORTH])?.progressM).toBeCloseTo(7205, -1);
  });

  it("keeps the progress of a rider who leaves the route", () => {
    expect(matchFixes(route, [0, 3000, NORTH], [400, 3500, EAST])).toMatchObject({
      isOnRoute: false,
      progressM: expect.closeTo(3000, -1),
    });
  });

  it("finds the nearest point of the route from far away", () => {
    const match = matchToRoute(route, { ...convertGridPoint([5000, 6500]), heading: null });

    const errorM = calculateDistanceMeters(match.nearestCoordinate, convertGridPoint([0, 6500]));
    expect(errorM).toBeLessThan(5);
  });

  it.each([EAST, SOUTH])("does not begin guiding a rider who passes by heading %i°", (heading) => {
    expect(matchFixes(route, [0, 3000, heading])?.progressM).toBeNull();
  });

  it("detects a rider who has turned back", () => {
    expect(matchFixes(route, [0, 3000, NORTH], [0, 2980, SOUTH])?.isWrongWay).toBe(true);
  });

  it("tolerates a 70 m offset for a rider who is on the route", () => {
    expect(matchFixes(route, [0, 3000], [70, 3020])?.isOnRoute).toBe(true);
  });

  it("does not accept a 70 m offset as a return to the route", () => {
    expect(matchFixes(route, [400, 3000], [70, 3020])?.isOnRoute).toBe(false);
  });
});

describe("on a loop", () => {
  const route = buildGridRoute([0, 0], [0, 2000], [2000, 2000], [2000, 0], [0, 0]);

  it("places a rider at the meeting point at the start", () => {
    expect(matchFixes(route, [20, 0])?.progressM).toBeCloseTo(0, -1);
  });

  it("places a rider who came to the meeting point along the last road at the start", () => {
    expect(matchFixes(route, [900, 0, WEST], [10, 0, WEST])?.progressM).toBeCloseTo(0, -1);
  });

  it("places a rider who has ridden the loop at the end", () => {
    const match = matchFixes(route, [0, 900, NORTH], [900, 0, WEST], [40, 0, WEST], [0, 5]);

    expect(match?.progressM).toBeCloseTo(8000, -1);
  });

  it("follows a rider who takes a shortcut", () => {
    const match = matchFixes(route, [0, 1000, NORTH], [1000, 1000, EAST], [2000, 900, SOUTH]);

    expect(match?.progressM).toBeCloseTo(5100, -1);
  });
});

describe("where the route crosses itself", () => {
  const route = buildGridRoute([0, 0], [0, 2000], [1000, 2000], [1000, 1000], [-1000, 1000]);

  it.each<[string, Fix, number]>([
    ["first", [0, 950, NORTH], 1000],
    ["second", [50, 1000, WEST], 5000],
  ])("keeps a rider who stops at the crossing on the %s pass", (_, approach, expectedM) => {
    expect(matchFixes(route, approach, [0, 1000])?.progressM).toBeCloseTo(expectedM, -1);
  });
});

describe("in a hairpin whose sides are 20 m apart", () => {
  const route = buildGridRoute([0, 0], [0, 1000], [20, 1000], [20, 200]);

  it.each<[string, Fix]>([
    ["moving", [14, 820, NORTH]],
    ["stationary", [14, 820]],
  ])("keeps a %s rider whose fix drifts to the other side", (_, driftedFix) => {
    expect(matchFixes(route, [0, 800, NORTH], driftedFix)?.progressM).toBeCloseTo(820, -1);
  });

  it("moves to the other side after the bend", () => {
    expect(matchFixes(route, [0, 980, NORTH], [6, 970, SOUTH])?.progressM).toBeCloseTo(1050, -1);
  });
});

describe("on an out-and-back road", () => {
  const route = buildGridRoute([0, 0], [0, 5000], [0, 0]);

  it.each<[string, Fix[], number]>([
    ["rides out", [[0, 1000, NORTH]], 1000],
    ["is first seen riding back", [[0, 1000, SOUTH]], 9000],
  ])("places a rider who %s", (_, fixes, expectedM) => {
    expect(matchFixes(route, ...fixes)?.progressM).toBeCloseTo(expectedM, -1);
  });

  it("keeps a rider who stops on the way back on the return leg", () => {
    expect(matchFixes(route, [0, 3020, SOUTH], [0, 3000])?.progressM).toBeCloseTo(7000, -1);
  });

  it("moves a rider who turns back early to the return leg", () => {
    expect(matchFixes(route, [0, 3000, NORTH], [0, 2980, SOUTH])?.progressM).toBeCloseTo(7020, -1);
  });

  it("places a rider who returns from 300 m to the meeting point at the start", () => {
    const match = matchFixes(route, [0, 300, NORTH], [0, 200, SOUTH], [0, 0, SOUTH]);

    expect(match?.progressM).toBeCloseTo(0, -1);
  });

  it("continues after 2 km without fixes", () => {
    expect(matchFixes(route, [0, 1000, NORTH], [0, 3000, NORTH])?.progressM).toBeCloseTo(3000, -1);
  });
});

it("matches nobody to a route without length", () => {
  expect(matchFixes(buildGridRoute([0, 0], [0, 0]), [0, 500])?.isOnRoute).toBe(false);
});
