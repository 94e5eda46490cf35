import { buildTrackedRider, indexRiders } from "../../../testing/rideFactories";
import { formatGap, formatPositionAge, getRiderActivity, sortInRouteOrder } from "./riders";

describe("formatPositionAge", () => {
  it.each([
    [-86_400_000, "now"],
    [3000, "now"],
    [17_000, "15 s"],
    [60_000, "60 s"],
    [61_000, "last seen 1 min ago"],
    [150_000, "last seen 2 min ago"],
  ])("shows an age of %i ms as %s", (ageMs, expectedText) => {
    const { position } = buildTrackedRider("pau", 0, { ts: 0 });

    expect(formatPositionAge(position, ageMs)).toBe(expectedText);
  });
});

describe("getRiderActivity", () => {
  it.each([
    ["riding", { speedMps: 15 }],
    ["stopped", { speedMps: 0.4 }],
    ["offRoute", { isOnRoute: false }],
    ["noSignal", { ts: -61_000, isOnRoute: false }],
  ])("is %s for %j", (expectedActivity, overrides) => {
    expect(getRiderActivity(buildTrackedRider("pau", 0, overrides), 0)).toBe(expectedActivity);
  });
});

describe("sortInRouteOrder", () => {
  it("puts the front first, and riders without a position last", () => {
    const riders = indexRiders(
      buildTrackedRider("back", 0),
      buildTrackedRider("front", 900),
      buildTrackedRider("approaching", null),
    );

    const members = ["unseen", "approaching", "back", "front"].map((userId) => ({ userId }));

    const userIds = sortInRouteOrder(members, riders).map(({ userId }) => userId);

    expect(userIds).toEqual(["front", "back", "approaching", "unseen"]);
  });
});

describe("formatGap", () => {
  it.each([
    [5400, "400 m ahead"],
    [2600, "2.4 km behind"],
    [5060, "With you"],
    [null, null],
  ])("describes a rider at %s m, seen from 5,000 m, as %s", (progressM, expectedText) => {
    const rider = buildTrackedRider("pau", progressM);

    expect(formatGap(rider, buildTrackedRider("marta", 5000), "metric")).toBe(expectedText);
  });
});
