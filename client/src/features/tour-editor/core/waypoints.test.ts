import { appendWaypoint, buildPointName } from "./waypoints";

const GAVA = { lat: 41.305, lon: 2.006 };
const BEGUES = { lat: 41.333, lon: 1.925 };
const GELIDA = { lat: 41.441, lon: 1.863 };

describe("appendWaypoint", () => {
  it("puts the second waypoint after the start", () => {
    expect(appendWaypoint([GAVA], BEGUES)).toEqual([GAVA, BEGUES]);
  });

  it("makes the new waypoint the end", () => {
    expect(appendWaypoint([GAVA, BEGUES], GELIDA)).toEqual([GAVA, BEGUES, GELIDA]);
  });

  it("keeps the end of a round trip", () => {
    expect(appendWaypoint([GAVA, BEGUES, GAVA], GELIDA)).toEqual([GAVA, BEGUES, GELIDA, GAVA]);
  });
});

describe("buildPointName", () => {
  const village = { ...BEGUES, name: "Begues", kind: "village", locality: null } as const;

  it.each([
    { lat: 41.334, nearestPlace: village, expectedName: "Begues" },
    { lat: 41.35, nearestPlace: village, expectedName: "Near Begues" },
    { lat: 41.35, nearestPlace: null, expectedName: "Dropped pin" },
  ])("returns $expectedName", ({ lat, nearestPlace, expectedName }) => {
    expect(buildPointName({ lat, lon: 1.925 }, nearestPlace)).toBe(expectedName);
  });
});
