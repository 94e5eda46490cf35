import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildRideFixes } from "../../../testing/courseFactories";
import { buildFix } from "../../../testing/factories";
import { advanceTime, createTestApp } from "../../../testing/testApp";

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(0);
}

async function renderRecordingOf(distanceM: number) {
  const app = createTestApp();
  app.adapters.network.setAvailable(false);
  await app.render("/record");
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

  await advanceTime(10_000);

  expect(screen.getByLabelText("Time 2:40")).toBeOnTheScreen();
});

it("stops the time while paused", async () => {
  await renderRecordingOf(1500);

  await pressButton("Pause");
  await advanceTime(10_000);

  expect(screen.getByLabelText("Time 2:30")).toBeOnTheScreen();
});

it("requests location permission only when Start is pressed", async () => {
  const app = createTestApp();
  app.adapters.permissions.statuses.location = "undetermined";
  await app.render("/record");
  expect(app.adapters.permissions.requestPermission).not.toHaveBeenCalled();

  await pressButton("Start recording");

  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

it("explains approximate location", async () => {
  const app = await renderRecordingOf(0);

  await act(async () => app.adapters.location.emitFixes([buildFix({ accuracyM: 2000 })]));

  expect(screen.getByText(/precise location/)).toBeOnTheScreen();
});

it("continues a short recording on Keep recording", async () => {
  await renderRecordingOf(50);
  await pressButton("Stop");

  await pressButton("Keep recording");

  expect(screen.getByLabelText("Distance 50 m")).toBeOnTheScreen();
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

it("returns to Record after deleting the course that was just saved", async () => {
  const app = await renderRecordingOf(1500);
  await pressButton("Stop");
  await pressButton("Save course");
  fireEvent.press(await screen.findByRole("button", { name: "More actions" }));
  await pressButton("Delete");

  await pressButton("Delete course");

  expect(app.getPathname()).toBe("/record");
});

it("returns to the recording from the bar above the tabs", async () => {
  const app = await renderRecordingOf(1500);
  fireEvent.press(screen.getByRole("tab", { name: "Feed" }));
  await advanceTime(0);

  await pressButton(/Recording/);

  expect(app.getPathname()).toBe("/record");
});
