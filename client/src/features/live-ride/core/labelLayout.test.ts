import {
  calculateLabelOffset,
  type Circle,
  layOutLabels,
  type PlacementById,
  type Point,
} from "./labelLayout";

const AREA = { width: 360, height: 300 };
const LABEL_WIDTH = 80;
const CENTER = { x: 0, y: 0 };

/** Each anchor is a rider with a disc and a label, whose id is the anchor's index. */
function layOutRiders(
  anchors: Point[],
  { obstacles = [], previous = new Map() }: { obstacles?: Circle[]; previous?: PlacementById } = {},
): PlacementById {
  const labels = anchors.map((anchor, index) => ({ id: `${index}`, anchor, width: LABEL_WIDTH }));
  const discs = anchors.map((anchor) => ({ ...anchor, radius: 18 }));
  return layOutLabels({ labels, obstacles: [...discs, ...obstacles], area: AREA }, previous);
}

it("centers a label below its marker", () => {
  expect(layOutRiders([CENTER]).get("0")).toEqual({
    angleDegrees: 180,
    leaderLength: 37,
    shift: 0,
  });
});

it("moves a label above its marker when an obstacle is below", () => {
  const placements = layOutRiders([CENTER], { obstacles: [{ x: 0, y: 40, radius: 20 }] });

  expect(placements.get("0")).toEqual({ angleDegrees: 0, leaderLength: 37, shift: 0 });
});

it.each([
  ["left", { x: -150, y: 0 }, { angleDegrees: 180, shift: 1 }],
  ["right", { x: 150, y: 0 }, { angleDegrees: 180, shift: -1 }],
  ["bottom", { x: 0, y: 120 }, { angleDegrees: 0, shift: 0 }],
])("moves a label away from the %s edge", (_edge, anchor, expectedPlacement) => {
  expect(layOutRiders([anchor]).get("0")).toMatchObject(expectedPlacement);
});

it("leaves out the label of a marker outside the area", () => {
  expect(layOutRiders([{ x: 300, y: 0 }]).size).toBe(0);
});

it("uses a long leader when the marker is surrounded", () => {
  const placements = layOutRiders([CENTER], { obstacles: [{ ...CENTER, radius: 30 }] });

  expect(placements.get("0")?.leaderLength).toBe(64);
});

it("draws no leader through an obstacle", () => {
  const obstacles = [
    { ...CENTER, radius: 30 },
    { x: 0, y: 37, radius: 10 },
  ];

  expect(layOutRiders([CENTER], { obstacles }).get("0")?.angleDegrees).toBe(0);
});

it("leaves out the last labels when room is short", () => {
  const placements = layOutRiders(Array.from({ length: 12 }, () => CENTER));

  expect([...placements.keys()]).toEqual(["0", "1", "2", "3"]);
});

it("keeps a previous placement that still fits", () => {
  const previous = layOutRiders([CENTER], { obstacles: [{ x: 0, y: 40, radius: 20 }] });

  expect(layOutRiders([CENTER], { previous }).get("0")).toBe(previous.get("0"));
});

it("gives up a long leader once a short one fits", () => {
  const previous = layOutRiders([CENTER], { obstacles: [{ ...CENTER, radius: 30 }] });

  expect(layOutRiders([CENTER], { previous }).get("0")?.leaderLength).toBe(37);
});

// At the following camera's zoom, 17 points are 30 m and 55 points are 100 m.
describe.each([
  { x: 17, y: 0 },
  { x: 55, y: 0 },
  { x: 0, y: 17 },
  { x: 0, y: 55 },
  { x: 12, y: 12 },
  { x: 30, y: -15 },
])("for five riders in a line with a step of %j", (step) => {
  const anchors = [-2, -1, 0, 1, 2].map((index) => ({ x: index * step.x, y: index * step.y }));
  const placements = layOutRiders(anchors);

  /** A label covers everything within 12 points of its center line. */
  const centerLines = Array.from(placements, ([id, placement]) => {
    const anchor = anchors[Number(id)];
    const offset = calculateLabelOffset(placement, LABEL_WIDTH);
    return Array.from({ length: 57 }, (_, index) => ({
      x: anchor.x + offset.x + index - 28,
      y: anchor.y + offset.y,
    }));
  });

  function calculateMinDistance(points: Point[], otherPoints: Point[]): number {
    return Math.min(
      ...points.flatMap(({ x, y }) =>
        otherPoints.map((other) => Math.hypot(other.x - x, other.y - y)),
      ),
    );
  }

  it("labels every rider", () => {
    expect(placements.size).toBe(5);
  });

  it("keeps the labels off the discs", () => {
    expect(calculateMinDistance(centerLines.flat(), anchors)).toBeGreaterThan(12 + 18);
  });

  it("keeps the labels off each other", () => {
    const distances = centerLines.map((line, index) =>
      calculateMinDistance(line, centerLines.slice(index + 1).flat()),
    );

    expect(Math.min(...distances)).toBeGreaterThan(12 + 12);
  });

  it("repeats a layout that is passed back as the previous one", () => {
    expect(layOutRiders(anchors, { previous: placements })).toEqual(placements);
  });
});
