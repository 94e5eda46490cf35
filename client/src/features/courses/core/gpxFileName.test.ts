import { buildGpxFileName } from "./gpxFileName";

it.each([
  ["Gavà / Sitges: day 2", "Gavà-Sitges-day-2.gpx"],
  ["箱根ツーリング", "箱根ツーリング.gpx"],
  ["🏍", "Byway.gpx"],
])("names the export of %s %s", (title, expectedName) => {
  expect(buildGpxFileName(title)).toBe(expectedName);
});
