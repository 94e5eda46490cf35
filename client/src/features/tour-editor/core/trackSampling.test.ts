import { calculateDistanceMeters, type Coordinate, offsetCoordinate } from "../../../core/geometry";
import { sampleWaypoints } from "./trackSampling";

const ORIGIN = { lat: 41.3, lon: 2 };
const STEP_M = 100;

/** Each leg is a direction in degrees and a length in kilometres. */
function buildTrack(legs: [number, number][]) {
  const track = [ORIGIN];
  for (const [directionDegrees, lengthKm] of legs) {
    for (let distanceM = 0; distanceM < lengthKm * 1000; distanceM += STEP_M) {
      track.push(offsetCoordinate(track.at(-1)!, STEP_M, directionDegrees));
    }
  }
  return track;
}

function listDistancesFromOriginKm(points: Coordinate[]) {
  return points.map((point) => Math.round(calculateDistanceMeters(ORIGIN, point) / 1000));
}

it("keeps only the ends of a straight track", () => {
  const waypoints = sampleWaypoints(buildTrack([[0, 10]]));

  expect(listDistancesFromOriginKm(waypoints)).toEqual([0, 10]);
});

it("keeps the corners of a loop in riding order", () => {
  const rectangle = buildTrack([
    [0, 3],
    [90, 4],
    [180, 3],
    [270, 4],
  ]);

  expect(listDistancesFromOriginKm(sampleWaypoints(rectangle))).toEqual([0, 3, 5, 4, 0]);
});

it("keeps the turning point of an out-and-back track", () => {
  const outAndBack = buildTrack([
    [0, 8],
    [180, 7],
  ]);

  expect(listDistancesFromOriginKm(sampleWaypoints(outAndBack))).toEqual([0, 8, 1]);
});

it("keeps 10 corners of a track that has 29", () => {
  const spiral = buildTrack(Array.from({ length: 30 }, (_, index) => [index * 40, 1 + index]));

  expect(sampleWaypoints(spiral)).toHaveLength(12);
});

it("reduces a circle to an octagon", () => {
  const circle = buildTrack(Array.from({ length: 64 }, (_, index) => [(index * 360) / 64, 3]));

  expect(sampleWaypoints(circle)).toHaveLength(9);
});

it("returns no waypoints for an empty track", () => {
  expect(sampleWaypoints([])).toEqual([]);
});
