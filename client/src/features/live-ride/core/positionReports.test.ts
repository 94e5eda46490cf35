import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { isReportDue } from "./positionReports";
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
