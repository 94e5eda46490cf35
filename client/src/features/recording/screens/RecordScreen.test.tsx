import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildCourse, buildRideFixes } from "../../../testing/courseFactories";
import { buildFix, buildPage } from "../../../testing/factories";
import { joinLiveRide } from "../../../testing/liveRide";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

async function renderRecordingOf(distanceM: number) {
  const app = createTestApp();
  app.adapters.network.setAvailable(false);
  await app.renderRoute("/record");
  await pressButton("Start recording");
  await act(async () => app.adapters.location.emitFixes(buildRideFixes(distanceM)));
  return app;
}

it.each(["Distance 1.5 km", "Time 2:30", "Average speed 36 km/h"])("shows %s", async (label) => {
  await renderRecordingOf(1500);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it("keeps the time running without fixes", async () => {
  await renderRecordingOf(1500);

  await advanceTime(60_000);

  expect(screen.getByLabelText(/^Time 3:/)).toBeOnTheScreen();
});

it("stops the time while paused", async () => {
  await renderRecordingOf(1500);

  await pressButton("Pause");
  await advanceTime(10_000);

  expect(screen.getByLabelText("Time 2:30")).toBeOnTheScreen();
});

it("adds distance again after Resume", async () => {
  const { adapters } = await renderRecordingOf(1500);
  await pressButton("Pause");

  await pressButton("Resume");
  await act(async () => adapters.location.emitFixes(buildRideFixes(500, { fromM: 3000 })));

  expect(screen.getByLabelText("Distance 2.0 km")).toBeOnTheScreen();
});

it("confirms Pause with haptic feedback", async () => {
  const { haptics } = (await renderRecordingOf(1500)).adapters;
  haptics.playTap.mockClear();

  await pressButton("Pause");

  expect(haptics.playTap).toHaveBeenCalledTimes(1);
});

describe("before location permission is decided", () => {
  async function renderWithoutPermission() {
    const app = createTestApp();
    app.adapters.permissions.statuses.location = "undetermined";
    await app.renderRoute("/record");
    return app.adapters.permissions;
  }

  it("does not request it on opening", async () => {
    const permissions = await renderWithoutPermission();

    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  it("starts recording when the rider grants it", async () => {
    await renderWithoutPermission();

    await pressButton("Start recording");

    expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
  });

  it("explains why nothing is recorded when the rider denies it", async () => {
    const permissions = await renderWithoutPermission();
    permissions.dialogAnswer = "denied";

    await pressButton("Start recording");

    expect(screen.getByRole("heading", { name: "Location is off" })).toBeOnTheScreen();
  });
});

describe("with approximate location", () => {
  async function renderWithApproximateFix() {
    const app = await renderRecordingOf(0);
    await act(async () => app.adapters.location.emitFixes([buildFix({ accuracyM: 2000 })]));
    return app;
  }

  it("says that no distance is counted", async () => {
    await renderWithApproximateFix();

    expect(screen.getByText(/^No distance is counted/)).toBeOnTheScreen();
  });

  it("opens system settings", async () => {
    const { adapters } = await renderWithApproximateFix();

    await pressButton("Open settings");

    expect(adapters.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

it("replaces the offline banner when points cannot be stored", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { adapters } = await renderRecordingOf(1500);
  adapters.createTrackStorage("marta").isFull = true;

  await act(async () => adapters.location.emitFixes(buildRideFixes(100, { fromM: 1500 })));

  expect(screen.getByRole("alert")).toHaveTextContent(/^Can’t save to this phone/);
});

it("disables Resume at 200,000 points", async () => {
  const { adapters } = await renderRecordingOf(0);
  const parkedFixes = Array.from({ length: 200_000 }, (_, index) =>
    buildFix({ ts: Date.now() + (index + 1) * 5000 }),
  );

  await act(async () => adapters.location.emitFixes(parkedFixes));

  expect(screen.getByRole("button", { name: "Resume" })).toBeDisabled();
});

it.each([
  { distanceM: 90, expectedTitle: "Too short to save" },
  { distanceM: 110, expectedTitle: "Save your ride" },
])("answers Stop after $distanceM m with: $expectedTitle", async ({ distanceM, expectedTitle }) => {
  await renderRecordingOf(distanceM);

  await pressButton("Stop");

  expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
});

it("continues a short recording on Keep recording", async () => {
  const { adapters } = await renderRecordingOf(50);
  await pressButton("Stop");

  await pressButton("Keep recording");
  await act(async () => adapters.location.emitFixes(buildRideFixes(100, { fromM: 50 })));

  expect(screen.getByLabelText("Distance 150 m")).toBeOnTheScreen();
});

it("names the distance before discarding a ride", async () => {
  await renderRecordingOf(1500);
  await pressButton("Stop");

  await pressButton("Discard");

  expect(screen.getByText("The 1.5 km you recorded will be lost.")).toBeOnTheScreen();
});

it("requires a course name", async () => {
  await renderRecordingOf(1500);
  await pressButton("Stop");

  fireEvent.changeText(screen.getByLabelText("Course name"), " ");
  await pressButton("Save course");

  expect(screen.getByText("Give the course a name.")).toBeOnTheScreen();
});

it("keeps the sheet open while the course is being saved", async () => {
  const { adapters } = await renderRecordingOf(1500);
  const trackStorage = adapters.createTrackStorage("marta");
  jest.spyOn(trackStorage, "readPoints").mockReturnValue(new Promise(() => {}));
  await pressButton("Stop");
  await pressButton("Save course");

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Save course" })).toBeBusy();
});

it("says that the ride is still there when it cannot be saved", async () => {
  const { adapters } = await renderRecordingOf(1500);
  const trackStorage = adapters.createTrackStorage("marta");
  jest.spyOn(trackStorage, "readPoints").mockRejectedValue(new Error("I/O error"));
  await pressButton("Stop");

  await pressButton("Save course");

  expect(screen.getByText(/Your ride is still here/)).toBeOnTheScreen();
});

it("opens the saved course offline before its points have been read", async () => {
  const { adapters } = await renderRecordingOf(1500);
  const trackStorage = adapters.createTrackStorage("marta");
  const { readPoints } = trackStorage;
  jest
    .spyOn(trackStorage, "readPoints")
    .mockImplementationOnce(readPoints)
    .mockReturnValue(new Promise(() => {}));
  await pressButton("Stop");

  await pressButton("Save course");

  expect(screen.getByText("On this phone")).toBeOnTheScreen();
});

it("returns to Record after deleting the course that was just saved", async () => {
  const app = await renderRecordingOf(1500);
  await pressButton("Stop");
  await pressButton("Save course");
  await pressButton("More actions");
  await pressButton("Delete");

  await pressButton("Delete course");

  expect(app.getPathname()).toBe("/record");
});

it("deletes a course from the server when its upload ends during the confirmation", async () => {
  const app = await renderRecordingOf(1500);
  app.api.onPost("/courses").reply(({ data }) => [201, buildCourse({ id: JSON.parse(data).id })]);
  app.api.onGet("/courses/mine").reply(200, buildPage([]));
  app.api.onGet(/^\/courses\//).reply(200, buildCourse());
  app.api.onDelete().reply(204);
  await pressButton("Stop");
  await pressButton("Save course");
  await pressButton("More actions");
  await pressButton("Delete");
  act(() => app.adapters.network.setAvailable(true));
  await screen.findByText("Synced", { includeHiddenElements: true });

  await pressButton("Delete course");

  expect(app.api.history.delete).toHaveLength(1);
});

describe("the bar above the tabs", () => {
  async function renderFeedWhileRecording() {
    const app = await renderRecordingOf(1500);
    fireEvent.press(screen.getByRole("tab", { name: "Feed" }));
    await advanceTime(0);
    return app;
  }

  it("returns to the recording", async () => {
    const app = await renderFeedWhileRecording();

    await pressButton(/Recording/);

    expect(app.getPathname()).toBe("/record");
  });

  it("warns when points cannot be stored", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const { adapters } = await renderFeedWhileRecording();
    adapters.createTrackStorage("marta").isFull = true;

    act(() => adapters.location.emitFixes(buildRideFixes(100, { fromM: 1500 })));

    expect(await screen.findByText("Recording can’t be saved")).toBeOnTheScreen();
  });
});

describe("the toggle in Live Ride", () => {
  async function recordDuringLiveRide() {
    const app = await joinLiveRide();
    await pressButton("Record");
    await act(async () => app.adapters.location.emitFixes(buildRideFixes(1500)));
    return app;
  }

  it("records the ride", async () => {
    await recordDuringLiveRide();

    expect(screen.getByLabelText("Recorded 1.5 km")).toBeOnTheScreen();
  });

  it("keeps tracking after the host ends the ride", async () => {
    const { adapters } = await recordDuringLiveRide();

    act(() => adapters.socketTransport.emitFrame({ type: "tour_status", status: "finished" }));
    await screen.findByText("This ride has ended");

    expect(adapters.location.mode).toBe("background");
  });

  it("leads from the ended ride to the running recording", async () => {
    const app = await recordDuringLiveRide();
    app.emitFrame({ type: "tour_status", status: "finished" });
    await screen.findByText("This ride has ended");

    await pressButton(/^Recording/);

    expect(app.getPathname()).toBe("/record");
  });
});
