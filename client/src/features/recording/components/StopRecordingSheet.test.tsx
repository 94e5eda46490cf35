import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildCourse, buildRideFixes } from "../../../testing/courseFactories";
import { buildPage } from "../../../testing/factories";
import { renderRecordingOf } from "../../../testing/recording";
import { pressButton } from "../../../testing/userActions";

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
