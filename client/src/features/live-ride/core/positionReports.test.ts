import { buildFix } from "../../../testing/factories";
import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { convertFixToPosition, isFixReportable, isReportDue } from "./positionReports";
import type { RiderPosition } from "./riders";

function buildPosition(ts: number, speedMps: number | null, northM = 0): RiderPosition {
  return { ...convertGridPoint([0, northM]), ts, speedMps, heading: null };
}

it.each([
  [20, 2000, false],
  [20, 2990, true],
  [0, 14_000, false],
  [0, 15_000, true],
])("at %i m/s, %i ms after a report, another is due: %s", (speedMps, elapsedMs, expected) => {
  expect(isReportDue(buildPosition(elapsedMs, speedMps), buildPosition(0, speedMps))).toBe(
    expected,
  );
});

it("reports after 3 s that the rider has stopped", () => {
  expect(isReportDue(buildPosition(3000, 0), buildPosition(0, 8))).toBe(true);
});

it("detects movement in fixes without a speed", () => {
  expect(isReportDue(buildPosition(3000, null, 50), buildPosition(0, null))).toBe(true);
});

it("keeps reporting after a fix dated tomorrow", () => {
  expect(isReportDue(buildPosition(1000, 20), buildPosition(86_400_000, 20))).toBe(true);
});

it.each([
  [1.5, null],
  [3, 180],
])("at %d m/s, converts a course of 180° to the heading %s", (speedMps, expectedHeading) => {
  const fix = buildFix({ speedMps, courseDegrees: 180 });

  expect(convertFixToPosition(fix).heading).toBe(expectedHeading);
});

it.each([
  [10, 1000, true],
  [900, 1000, false],
  [900, 45_000, true],
])("uses a fix accurate to %i m, %i ms after the last: %s", (accuracyM, ts, expected) => {
  expect(isFixReportable(buildFix({ accuracyM, ts }), buildPosition(0, 20))).toBe(expected);
});
