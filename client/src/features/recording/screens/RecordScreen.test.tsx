import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildRideFixes } from "../../../testing/courseFactories";
import { buildFix } from "../../../testing/factories";
import { renderRecordingOf } from "../../../testing/recording";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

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
