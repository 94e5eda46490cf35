import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { buildTrackedRider, indexRiders } from "../../../testing/rideFactories";
import { isLabelCovered, selectLabeledUserIds, selectMarkerUserIds } from "./markerSelection";
import type { RidersById } from "./riders";

function buildGroup(riderCount: number): RidersById {
  return indexRiders(
    ...Array.from({ length: riderCount }, (_, index) => buildTrackedRider(`${index}`, index * 50)),
  );
}

describe("selectMarkerUserIds", () => {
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
    expect(selectMarkerUserIds(buildGroup(200), "105")).toEqual(
      expect.arrayContaining(["0", "199"]),
    );
  });
});

describe("selectLabeledUserIds", () => {
  const riders = [0, 60, 120, 180, 400].map((northM) =>
    buildTrackedRider(`${northM} m`, northM, convertGridPoint([0, northM])),
  );

  it("labels all of four riders, however close they are", () => {
    expect(selectLabeledUserIds(riders.slice(0, 4), { kind: "free" }, 0)).toHaveLength(4);
  });

  it("skips the labels that would overlap in a larger group", () => {
    expect(selectLabeledUserIds(riders, { kind: "free" }, 0)).toEqual(["0 m", "400 m"]);
  });

  it("prefers the focused rider", () => {
    expect(selectLabeledUserIds(riders, { kind: "rider", userId: "60 m" }, 0)).toContain("60 m");
  });

  it("prefers a rider whose position is stale", () => {
    const staleRider = buildTrackedRider("stale", 0, { ts: -61_000 });

    expect(selectLabeledUserIds([...riders, staleRider], { kind: "free" }, 0)).toContain("stale");
  });
});

describe("isLabelCovered", () => {
  it.each([
    ["below", 0, -150, true],
    ["above", 0, -150, false],
    ["above", 0, 150, true],
    ["below", 0, -20, false],
    ["below", 450, -50, false],
  ] as const)(
    "for a label %s and an obstacle %i m east, %i m north, is %s",
    (side, eastM, northM, expected) => {
      const obstacle = convertGridPoint([eastM, northM]);

      expect(isLabelCovered(convertGridPoint([0, 0]), side, obstacle)).toBe(expected);
    },
  );
});
