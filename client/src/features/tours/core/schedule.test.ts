import { calculateArrivalTime } from "./schedule";

it.each([
  [0, "2027-01-16T09:00:00.000Z"],
  [1, "2027-01-16T09:13:00.000Z"],
  [2, "2027-01-16T09:41:00.000Z"],
])("arrives at waypoint %i at %s", (waypointIndex, expected) => {
  const legs = [{ durationS: 780 }, { durationS: 1680 }];

  expect(calculateArrivalTime("2027-01-16T09:00:00Z", legs, waypointIndex).toISOString()).toBe(
    expected,
  );
});
