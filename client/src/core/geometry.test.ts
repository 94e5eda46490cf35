import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  calculateRotationDegrees,
  decodePolyline,
  encodePolyline,
  offsetCoordinate,
} from "./geometry";

const GAVA = { lat: 41.305093, lon: 2.006313 };

it("measures one degree of latitude as 111,195 m", () => {
  expect(calculateDistanceMeters({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_194.93);
});

it("measures across the antimeridian the short way", () => {
  const distanceM = calculateDistanceMeters({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });

  expect(distanceM).toBeCloseTo(111_194.93);
});

it("calculates the initial great-circle bearing", () => {
  expect(calculateBearingDegrees({ lat: 45, lon: 90 }, { lat: 45, lon: 0 })).toBeCloseTo(305.26);
});

it.each([
  [359, 1, 2],
  [1, 359, -2],
  [720, 90, 90],
])("rotates from %d° to %d° by %d°", (fromDegrees, toDegrees, expectedDegrees) => {
  expect(calculateRotationDegrees(fromDegrees, toDegrees)).toBe(expectedDegrees);
});

it("offsets a coordinate by the given distance", () => {
  expect(calculateDistanceMeters(GAVA, offsetCoordinate(GAVA, 300, 45))).toBeCloseTo(300);
});

it("keeps six decimals through a polyline", () => {
  expect(decodePolyline(encodePolyline([GAVA]))).toEqual([GAVA]);
});
