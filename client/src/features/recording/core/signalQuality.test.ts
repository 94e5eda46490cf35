import { buildFix } from "../../../testing/factories";
import { getSignalQuality } from "./signalQuality";

it.each([
  [20, 0, "good"],
  [50, 0, "fair"],
  [51, 0, "weak"],
  [5, 16, "searching"],
])("rates a fix accurate to %i m and %i s old as %s", (accuracyM, ageS, expectedQuality) => {
  expect(getSignalQuality(buildFix({ accuracyM, ts: 0 }), ageS * 1000)).toBe(expectedQuality);
});
