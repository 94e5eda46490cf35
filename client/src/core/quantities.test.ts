import {
  formatDistance,
  formatRideTime,
  formatSpeed,
  formatStopwatchTime,
  joinQuantity,
} from "./quantities";

it.each([
  [304, "metric", "300 m"],
  [996, "metric", "1.0 km"],
  [56_480, "metric", "56.5 km"],
  [99_960, "metric", "100 km"],
  [100, "imperial", "330 ft"],
  [56_480, "imperial", "35.1 mi"],
] as const)("formats %d m in %s units as %s", (distanceM, unitSystem, expectedText) => {
  expect(joinQuantity(formatDistance(distanceM, unitSystem))).toBe(expectedText);
});

it.each([
  ["metric", "90 km/h"],
  ["imperial", "56 mph"],
] as const)("formats 25 m/s in %s units as %s", (unitSystem, expectedText) => {
  expect(joinQuantity(formatSpeed(25, unitSystem))).toBe(expectedText);
});

it.each([
  [2700, "45 min"],
  [3590, "1:00 h"],
  [4140, "1:09 h"],
])("formats a ride time of %d s as %s", (durationS, expectedText) => {
  expect(joinQuantity(formatRideTime(durationS))).toBe(expectedText);
});

it.each([
  [59.9, "0:59"],
  [2772, "46:12"],
  [3661, "1:01:01"],
])("formats a stopwatch time of %d s as %s", (durationS, expectedText) => {
  expect(formatStopwatchTime(durationS)).toBe(expectedText);
});
