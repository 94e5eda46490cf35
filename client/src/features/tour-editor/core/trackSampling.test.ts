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

it("keeps the end of a 7 km spur on a 100 km track", () => {
  const track = buildTrack([
    [0, 10],
    [90, 7],
    [270, 7],
    [0, 90],
  ]);

  expect(listDistancesFromOriginKm(sampleWaypoints(track))).toEqual([0, 10, 12, 10, 100]);
});

it("leaves one waypoint free on a track with 29 corners", () => {
  const spiral = buildTrack(Array.from({ length: 30 }, (_, index) => [index * 40, 1 + index]));

  expect(sampleWaypoints(spiral)).toHaveLength(11);
});

it("keeps one of two corners that are 500 m apart on a 20 km track", () => {
  const hairpin = buildTrack([
    [0, 10],
    [90, 0.5],
    [180, 5],
    [90, 5],
  ]);

  expect(listDistancesFromOriginKm(sampleWaypoints(hairpin))).toEqual([0, 10, 5, 7]);
});

it("drops a corner that is 500 m before the end of a 10 km track", () => {
  const track = buildTrack([
    [0, 10],
    [90, 0.5],
  ]);

  expect(sampleWaypoints(track)).toHaveLength(2);
});

it("reduces a circle to an octagon", () => {
  const circle = buildTrack(Array.from({ length: 64 }, (_, index) => [(index * 360) / 64, 3]));

  expect(sampleWaypoints(circle)).toHaveLength(9);
});

it("returns no waypoints for an empty track", () => {
  expect(sampleWaypoints([])).toEqual([]);
});
