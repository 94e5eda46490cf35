import { act, fireEvent, screen } from "@testing-library/react-native";

import type { SignedInState } from "../../../services/session";
import { buildCourse } from "../../../testing/courseFactories";
import { buildErrorBody, buildPage } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";
import { getLocalCourses } from "../localCourses";

const RECORDING = { id: "garraf", name: "Garraf coast", startedAt: "2027-01-03T09:00:00Z" };

/** The server has "Ordal pass", which is older than RECORDING. */
function createApp() {
  const app = createTestApp();
  app.api.onGet("/courses/mine").reply(200, buildPage([buildCourse()]));
  return app;
}

async function renderWithFailedUpload(app = createApp()) {
  const { session } = await app.renderRoute("/my-records");
  const localCourses = getLocalCourses((session.store.getState() as SignedInState).account);
  await act(async () => {
    await localCourses.addCourse(RECORDING);
    await localCourses.updateCourse(RECORDING.id, { syncState: "failed" });
  });
  await advanceTime(100);
  return app;
}

it("lists local and synced courses, newest first", async () => {
  await renderWithFailedUpload();

  const [first, second] = screen.getAllByText(/Garraf coast|Ordal pass/);
  expect(first).toHaveTextContent("Garraf coast");
  expect(second).toHaveTextContent("Ordal pass");
});

it("says that the list is incomplete when only the local courses load", async () => {
  const app = createApp();
  app.api.onGet("/courses/mine").reply(503);

  await renderWithFailedUpload(app);

  expect(screen.getByText(/synced courses didn’t load/)).toBeOnTheScreen();
});

describe("a failed upload", () => {
  async function retrySlowUpload() {
    const app = await renderWithFailedUpload();
    app.api.onPost("/courses").withDelayInMs(5000).reply(201, buildCourse(RECORDING));
    await pressButton("Retry upload");
  }

  it("starts again on Retry upload", async () => {
    await retrySlowUpload();

    expect(screen.getByText("Uploading")).toBeOnTheScreen();
  });

  it("says in Course Detail why no tour can be planned during the retry", async () => {
    await retrySlowUpload();

    fireEvent.press(screen.getByText("Garraf coast"));
    await advanceTime(100);

    expect(screen.getByRole("button", { name: "Uploading your ride…" })).toBeDisabled();
  });
});

describe("deleting", () => {
  it("removes a synced course although the list fails to reload", async () => {
    const app = await renderWithFailedUpload();
    app.api.onDelete("/courses/ordal").reply(204);
    app.api.onGet("/courses/mine").reply(500);
    await pressButton("Delete Ordal pass");

    await pressButton("Delete course");

    expect(screen.queryByText("Ordal pass", { includeHiddenElements: true })).toBeNull();
  });

  it("is busy until the server answers", async () => {
    const app = await renderWithFailedUpload();
    app.api.onDelete("/courses/ordal").withDelayInMs(5000).reply(204);
    await pressButton("Delete Ordal pass");

    await pressButton("Delete course");

    expect(screen.getByRole("button", { name: "Delete course" })).toBeBusy();
  });

  it("is disabled offline for a synced course", async () => {
    const app = await renderWithFailedUpload();
    act(() => app.adapters.network.setAvailable(false));

    await pressButton("Delete Ordal pass");

    expect(screen.getByRole("button", { name: "Delete course" })).toBeDisabled();
  });

  it("removes a local course offline", async () => {
    const app = await renderWithFailedUpload();
    act(() => app.adapters.network.setAvailable(false));
    await pressButton("Delete Garraf coast");

    await pressButton("Delete course");

    expect(screen.queryByText("Garraf coast", { includeHiddenElements: true })).toBeNull();
  });
});

describe("GPX import", () => {
  async function renderWithPickedFile(sizeBytes = 1000) {
    const app = createApp();
    const file = { uri: "file:///ride.gpx", name: "ride.gpx", type: "application/octet-stream" };
    app.adapters.documentPicker.pickDocument.mockResolvedValue({
      file,
      name: "ride.gpx",
      sizeBytes,
    });
    await app.renderRoute("/my-records");
    return app;
  }

  it("opens the imported course", async () => {
    const app = await renderWithPickedFile();
    app.api.onPost("/courses/import").reply(201, buildCourse());

    await pressButton("Import GPX");

    expect(app.getPathname()).toBe("/courses/ordal");
  });

  it("is busy while the picked file downloads", async () => {
    const app = await renderWithPickedFile();
    app.adapters.documentPicker.pickDocument.mockReturnValue(new Promise(() => {}));

    await pressButton("Import GPX");

    expect(screen.getByRole("button", { name: "Import GPX" })).toBeBusy();
  });

  it("names the file and the cause of a refusal", async () => {
    const app = await renderWithPickedFile();
    app.api.onPost("/courses/import").reply(422, buildErrorBody("gpx_empty"));

    await pressButton("Import GPX");

    expect(
      screen.getByText(
        "Couldn’t import “ride.gpx”. That GPX file has no track, route or waypoints.",
      ),
    ).toBeOnTheScreen();
  });

  it("clears its error on Dismiss", async () => {
    const app = await renderWithPickedFile();
    app.api.onPost("/courses/import").reply(422, buildErrorBody("gpx_empty"));
    await pressButton("Import GPX");

    await pressButton("Dismiss");

    expect(screen.queryByText(/Couldn’t import/)).toBeNull();
  });

  it("refuses a file over 25 MB without uploading it", async () => {
    const app = await renderWithPickedFile(25 * 1024 * 1024 + 1);

    await pressButton("Import GPX");

    expect(screen.getByText(/up to 25 MB/)).toBeOnTheScreen();
    expect(app.api.history.post.map(({ url }) => url)).not.toContain("/courses/import");
  });
});
