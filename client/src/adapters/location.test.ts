import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { location } from "./location";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0];

it("starts the task as a foreground service that a stop does not pause", async () => {
  await location.setTrackingMode("background");

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
});

it("watches in the foreground without showing a system dialog", async () => {
  await location.setTrackingMode("foreground");

  expect(Location.watchPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
    expect.any(Function),
  );
});

it("stops a running task", async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValueOnce(true);

  await location.setTrackingMode("off");

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

it("reports a negative speed and course as unknown", async () => {
  const listener = jest.fn();
  location.setFixListener(listener);
  const coords = { latitude: 41, longitude: 2, accuracy: 5, altitude: -3, speed: -1, heading: -1 };

  await runTask({
    data: { locations: [{ coords, timestamp: 1000.4 }] },
    error: null,
    executionInfo: { eventId: "1", taskName },
  });

  expect(listener).toHaveBeenCalledWith([
    { lat: 41, lon: 2, ts: 1000, accuracyM: 5, altitudeM: -3, speedMps: null, courseDegrees: null },
  ]);
});

it.each([
  [90, 90],
  [-1, 200],
  [-10, 350],
])("reports a trueHeading of %d as %d°", async (trueHeading, expectedDegrees) => {
  const listener = jest.fn();
  await location.watchHeading(listener);
  const [reportHeading] = jest.mocked(Location.watchHeadingAsync).mock.calls[0];

  reportHeading({ trueHeading, magHeading: 200, accuracy: 3 });

  expect(listener).toHaveBeenCalledWith(expectedDegrees);
});
