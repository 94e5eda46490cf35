import { buildTrackedRider, indexRiders } from "../../../testing/rideFactories";
import { GapDetector } from "./gapDetector";

/** Returns a detector that has seen Marta, Jordi and Pau together at the start. */
function createDetector(): GapDetector {
  const detector = new GapDetector();
  const riders = ["marta", "jordi", "pau"].map((userId) => buildTrackedRider(userId, 0));
  detector.detectNewGaps(indexRiders(...riders), 0);
  return detector;
}

/** Each step gives the progress of each rider in meters. Returns the gaps of all steps. */
function detectGaps(...steps: Record<string, number>[]): string[] {
  const detector = createDetector();
  return steps.flatMap((step) => {
    const riders = Object.entries(step).map(([id, progressM]) => buildTrackedRider(id, progressM));
    return detector.detectNewGaps(indexRiders(...riders), 0);
  });
}

it("reports a rider who is more than 2 km behind the next", () => {
  expect(detectGaps({ marta: 5000, jordi: 4800, pau: 2700 })).toEqual(["pau"]);
});

it("ignores a long group without a gap", () => {
  expect(detectGaps({ marta: 5000, jordi: 3200, pau: 1400 })).toEqual([]);
});

it("reports a gap that hovers around 2 km once", () => {
  const gaps = detectGaps(
    { marta: 2100, pau: 0 },
    { marta: 2100, pau: 200 },
    { marta: 2400, pau: 200 },
  );

  expect(gaps).toHaveLength(1);
});

it("reports a gap again after it has closed", () => {
  const gaps = detectGaps(
    { marta: 2100, pau: 0 },
    { marta: 2100, pau: 2000 },
    { marta: 4100, pau: 2000 },
  );

  expect(gaps).toHaveLength(2);
});

it("reports a gap once when the riders behind it overtake each other", () => {
  const gaps = detectGaps(
    { marta: 3000, jordi: 100, pau: 50 },
    { marta: 3100, jordi: 150, pau: 200 },
  );

  expect(gaps).toHaveLength(1);
});

it("ignores a rider who approaches the meeting point along the end of a loop", () => {
  expect(detectGaps({ neus: 57_000, marta: 10, pau: 0 })).toEqual([]);
});

it("ignores a rider who starts late", () => {
  expect(detectGaps({ marta: 9000, pau: 8900, neus: 0 })).toEqual([]);
});

it.each([
  ["reports a rider who was left behind off the route", { isOnRoute: false }, ["pau"]],
  ["does not judge a rider by a position from before a tunnel", { ts: -40_000 }, []],
])("%s", (_, overrides, expectedUserIds) => {
  const riders = indexRiders(
    buildTrackedRider("marta", 3100),
    buildTrackedRider("pau", 1000, overrides),
  );

  expect(createDetector().detectNewGaps(riders, 0)).toEqual(expectedUserIds);
});
