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
