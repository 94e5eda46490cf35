import { buildTrackedRider, indexRiders } from "../../../testing/rideFactories";
import { selectMarkerUserIds } from "./markerSelection";
import type { RidersById } from "./riders";

function buildGroup(riderCount: number): RidersById {
  return indexRiders(
    ...Array.from({ length: riderCount }, (_, index) => buildTrackedRider(`${index}`, index * 50)),
  );
}

it("selects every rider of a small group", () => {
  expect(selectMarkerUserIds(buildGroup(32), "0")).toHaveLength(32);
});

it.each([33, 200, 1000])("selects at most 32 of %i riders", (riderCount) => {
  expect(selectMarkerUserIds(buildGroup(riderCount), "15").length).toBeLessThanOrEqual(32);
});

it("includes the focused rider and their neighbors", () => {
  const userIds = selectMarkerUserIds(buildGroup(200), "105");

  expect(userIds).toEqual(expect.arrayContaining(["95", "105", "115"]));
});

it("includes both ends of the group", () => {
  expect(selectMarkerUserIds(buildGroup(200), "105")).toEqual(expect.arrayContaining(["0", "199"]));
});
