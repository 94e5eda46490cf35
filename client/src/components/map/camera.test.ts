import { createOpeningCamera } from "./camera";

const COVERED_BOUNDS = { south: 41.2, west: 1.7, north: 41.6, east: 2.1 };
const GAVA = { lat: 41.305, lon: 2.006 };
const TOKYO = { lat: 35.68, lon: 139.76 };

it("centers on a rider inside the covered region", () => {
  expect(createOpeningCamera(GAVA, COVERED_BOUNDS)).toEqual({ center: GAVA, zoom: 11 });
});

it.each([TOKYO, null])("shows the covered region for position %j", (position) => {
  expect(createOpeningCamera(position, COVERED_BOUNDS)).toEqual({ bounds: COVERED_BOUNDS });
});

it("centers on the rider while the region is unknown", () => {
  expect(createOpeningCamera(TOKYO, undefined)).toEqual({ center: TOKYO, zoom: 11 });
});
