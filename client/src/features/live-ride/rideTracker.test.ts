import { buildGridRoute, convertGridPoint } from "../../testing/guidanceRoutes";
import { RideTracker } from "./rideTracker";

const HALFWAY_TIME = 3_600_000;
const WEST = 270;

/** Joins on the last side of a square round trip, and follows it to the start. */
function rideToStart(ts: number) {
  const route = buildGridRoute([0, 0], [0, 5000], [5000, 5000], [5000, 0], [0, 0]);
  const tracker = new RideTracker(route, "marta", HALFWAY_TIME);
  for (const eastM of [3000, 1000, 0]) {
    tracker.setOwnPosition({ ...convertGridPoint([eastM, 0]), heading: WEST, speedMps: 20, ts });
  }
  return tracker.store.getState();
}

it("starts a round trip for a rider who reaches the meeting point along its end", () => {
  const { riders } = rideToStart(HALFWAY_TIME - 1);

  expect(riders.get("marta")?.match.progressM).toBeCloseTo(0);
});

it("finishes a round trip for a rider who joins its second half after the halfway time", () => {
  const { guidance } = rideToStart(HALFWAY_TIME + 1);

  expect(guidance).toEqual({ phase: "arrived" });
});
