import { formatTotalTime } from "./totalTime";

it.each([
  { durationS: 4140, expectedValue: "1:09" },
  { durationS: 771_000, expectedValue: "214" },
])("formats $durationS s as $expectedValue h", ({ durationS, expectedValue }) => {
  expect(formatTotalTime(durationS)).toEqual({ value: expectedValue, unit: "h" });
});
