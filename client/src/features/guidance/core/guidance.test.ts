import {
  buildManeuver,
  convertGridPoint,
  encodeGridPath,
  type GridPoint,
} from "../../../testing/guidanceRoutes";
import { calculateGuidance, calculateRemainingDurationS, type Guidance } from "./guidance";
import { buildGuidanceRoute } from "./guidanceRoute";
import { matchToRoute, type RouteMatch } from "./routeMatching";

// North to a junction, east to Begues, back to the junction, and north to Gelida.
const ROUTE = buildGuidanceRoute({
  routePolyline: encodeGridPath([0, 0], [0, 2000], [1000, 2000], [0, 2000], [0, 4000]),
  waypoints: [{ name: "Gavà" }, { name: "Begues" }, { name: "Gelida" }],
  legs: [
    {
      distanceM: 3000,
      durationS: 300,
      maneuvers: [
        buildManeuver("depart", 0),
        buildManeuver("right", 1, "Turn right onto BV-2041"),
        buildManeuver("arrive", 2),
      ],
    },
    {
      distanceM: 3000,
      durationS: 600,
      maneuvers: [
        buildManeuver("depart", 2),
        buildManeuver("roundabout", 3, "Take the 1st exit"),
        buildManeuver("arrive", 4),
      ],
    },
  ],
});

function getGuidanceAfter(...points: GridPoint[]): Guidance | undefined {
  let match: RouteMatch | undefined;
  let guidance: Guidance | undefined;
  for (const coordinate of points.map(convertGridPoint)) {
    match = matchToRoute(ROUTE, { ...coordinate, heading: null }, match);
    guidance = calculateGuidance(ROUTE, coordinate, match);
  }
  return guidance;
}

describe("buildGuidanceRoute", () => {
  it("lists the turns, with waypoints by name", () => {
    expect(ROUTE.turns.map(({ instruction }) => instruction)).toEqual([
      "Turn right onto BV-2041",
      "Turn around at Begues",
      "Take the 1st exit",
      "Arrive at Gelida",
    ]);
  });
});

describe("calculateGuidance", () => {
  it("gives the next turn and its distance", () => {
    expect(getGuidanceAfter([0, 800])).toMatchObject({
      turn: { instruction: "Turn right onto BV-2041" },
      distanceM: expect.closeTo(1200, -1),
    });
  });

  it("advances once the turn is passed", () => {
    expect(getGuidanceAfter([0, 1980], [30, 2000])).toMatchObject({ turn: { kind: "u_turn" } });
  });

  it.each([
    [40, "Take the 1st exit"],
    [100, "Arrive at Gelida"],
  ])("%i m after the entry of a roundabout, gives %s", (distanceM, instruction) => {
    expect(getGuidanceAfter([0, 2000 + distanceM])).toMatchObject({ turn: { instruction } });
  });

  it("gives no turn to a rider who rides the route backwards", () => {
    const position = { ...convertGridPoint([0, 800]), heading: 180 };
    const previousMatch = matchToRoute(ROUTE, { ...position, heading: 0 });
    const match = matchToRoute(ROUTE, position, previousMatch);

    expect(calculateGuidance(ROUTE, position, match)).toEqual({ phase: "wrongWay" });
  });

  it("points to the meeting point before the rider has reached the route", () => {
    expect(getGuidanceAfter([3000, 0])).toMatchObject({
      phase: "beforeStart",
      distanceM: expect.closeTo(3000, -1),
      directionDegrees: expect.closeTo(270, 0),
    });
  });

  it("points back to the route after the rider has left it", () => {
    expect(getGuidanceAfter([0, 800], [-300, 900])).toMatchObject({
      phase: "offRoute",
      distanceM: expect.closeTo(300, -1),
      directionDegrees: expect.closeTo(90, 0),
    });
  });

  it("reports the arrival at the end", () => {
    expect(getGuidanceAfter([0, 3980])).toEqual({ phase: "arrived" });
  });

  it("does not send a rider who has arrived back to the route", () => {
    expect(getGuidanceAfter([0, 3980], [300, 4200])).toEqual({ phase: "arrived" });
  });
});

describe("calculateRemainingDurationS", () => {
  it.each([
    [0, 900],
    [1500, 750],
    [4500, 300],
    [6000, 0],
  ])("at %i m is %i s", (progressM, expectedDurationS) => {
    expect(calculateRemainingDurationS(ROUTE, progressM)).toBe(expectedDurationS);
  });
});
