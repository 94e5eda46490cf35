import { getClockPosition, getDirectionName, selectHeadingDegrees } from "./compass";

it.each([
  { speedMps: 3, courseDegrees: 90, expectedDegrees: 10 },
  { speedMps: 3.1, courseDegrees: 90, expectedDegrees: 90 },
  { speedMps: 20, courseDegrees: null, expectedDegrees: 10 },
  { speedMps: null, courseDegrees: 90, expectedDegrees: 10 },
])(
  "selects $expectedDegrees° from compass 10° and course $courseDegrees° at $speedMps m/s",
  ({ expectedDegrees, ...fix }) => {
    expect(selectHeadingDegrees(fix, 10)).toBe(expectedDegrees);
  },
);

it.each([
  [22, "north"],
  [23, "north-east"],
  [270, "west"],
  [359, "north"],
])("names a bearing of %i° %s", (spotBearingDegrees, expectedName) => {
  expect(getDirectionName(spotBearingDegrees)).toBe(expectedName);
});

it.each([
  [0, 12],
  [90, 3],
  [-90, 9],
  [359, 12],
])("converts %i° to %i o'clock", (relativeDegrees, expectedPosition) => {
  expect(getClockPosition(relativeDegrees)).toBe(expectedPosition);
});
