import { calculateDistanceMeters } from "../../../core/geometry";
import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { buildTrackedRider } from "../../../testing/rideFactories";
import { calculateFollowingZoom, calculateOverviewBounds } from "./rideCamera";

it.each([
  [0, 16],
  [150, 16],
  [720, 14],
  [20_000, 13],
])("follows a rider who is %i m from the route at zoom %i", (offsetM, expectedZoom) => {
  const rider = buildTrackedRider("pau", 0, convertGridPoint([offsetM, 0]));

  expect(calculateFollowingZoom(rider)).toBeCloseTo(expectedZoom);
});

it("keeps the overview still when a rider moves 20 m", () => {
  const leader = convertGridPoint([0, 3000]);

  expect(calculateOverviewBounds([leader, convertGridPoint([20, 0])])).toEqual(
    calculateOverviewBounds([leader, convertGridPoint([0, 0])]),
  );
});

it.each([0, 350])("shows between 300 and 500 m around a group that is %i m wide", (groupWidthM) => {
  const group = [convertGridPoint([0, 0]), convertGridPoint([groupWidthM, 0])];

  const { west = 0, east = 0 } = calculateOverviewBounds(group) ?? {};

  const widthM = calculateDistanceMeters({ lat: 41.3, lon: west }, { lat: 41.3, lon: east });
  expect(widthM).toBeGreaterThan(300);
  expect(widthM).toBeLessThan(500);
});
