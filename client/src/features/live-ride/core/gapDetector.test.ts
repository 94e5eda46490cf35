import { buildTrackedRider, indexRiders } from "../../../testing/guidanceRoutes";
import { GapDetector } from "./gapDetector";

/** Each step gives the progress of each rider in meters. Returns the gaps of all steps. */
function detectGaps(...steps: Record<string, number>[]): string[] {
  const detector = new GapDetector();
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

it("does not judge a rider by a stale position", () => {
  const riders = indexRiders(
    buildTrackedRider("marta", 5000),
    buildTrackedRider("pau", 1000, { ts: -120_000 }),
  );

  expect(new GapDetector().detectNewGaps(riders, 0)).toEqual([]);
});
