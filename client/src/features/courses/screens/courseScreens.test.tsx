import { act, fireEvent, screen } from "@testing-library/react-native";

import type { SignedInState } from "../../../services/session";
import { buildCourse } from "../../../testing/courseFactories";
import { buildErrorBody, buildPage, buildRider } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";
import { getLocalCourses } from "../localCourses";

describe("Course Detail", () => {
  async function renderCourse(course = buildCourse()) {
    const app = createTestApp();
    app.api.onGet("/courses/ordal").reply(200, course);
    await app.renderRoute("/courses/ordal");
    await screen.findByRole("heading", { name: course.name });
    return app;
  }

  it("computes the average speed from the moving time", async () => {
    await renderCourse(buildCourse({ distanceM: 36_000, movingTimeS: 2400, durationS: 3000 }));

    expect(screen.getByLabelText("Average speed 54 km/h")).toBeOnTheScreen();
  });

  it("omits the elevation profile of a track without altitudes", async () => {
    await renderCourse(buildCourse({ elevationGainM: null, elevationProfileM: [] }));

    expect(screen.queryByText("Elevation")).toBeNull();
  });

  it("offers no owner controls on another rider's course", async () => {
    await renderCourse(buildCourse({ owner: buildRider("Jordi"), isPublic: true }));

    expect(screen.queryByLabelText(/Share with all riders|More actions/)).toBeNull();
  });

  it("turns the Share switch back when the server refuses", async () => {
    const app = await renderCourse();
    app.api.onPatch().reply(503, buildErrorBody("service_unavailable"));

    fireEvent(screen.getByLabelText("Share with all riders"), "valueChange", true);
    await screen.findByText(/server isn’t available/);
    await advanceTime(100);

    expect(screen.getByLabelText("Share with all riders")).not.toBeChecked();
  });

  it("says that sharing hides a quarter of a short course", async () => {
    await renderCourse(buildCourse({ distanceM: 800 }));

    expect(screen.getByText(/200 m hidden at each end/)).toBeOnTheScreen();
  });

  it("opens the Tour Editor with waypoints from the track", async () => {
    await renderCourse();

    await pressButton("Plan tour from this course");

    expect(await screen.findAllByLabelText(/^Drag .* to reorder$/)).toHaveLength(2);
  });

  it("renames the course", async () => {
    const app = await renderCourse();
    await pressButton("More actions");
    await pressButton("Rename");

    fireEvent.changeText(screen.getByLabelText("Course name"), " Begues ");
    await pressButton("Save name");

    expect(app.api.history.patch[0]?.data).toBe('{"name":"Begues"}');
  });

  it("passes the exported GPX to the share sheet", async () => {
    const app = await renderCourse();
    app.api.onGet("/courses/ordal/gpx").reply(200, "<gpx/>");

    await pressButton("Export GPX");

    expect(app.adapters.fileSharer.shareFile).toHaveBeenCalledWith({
      name: "Ordal-pass.gpx",
      mimeType: "application/gpx+xml",
      content: "<gpx/>",
    });
  });

  it("names the cause of a refused export", async () => {
    const app = await renderCourse();
    const errorJson = JSON.stringify(buildErrorBody("rate_limit_exceeded"));
    app.api.onGet("/courses/ordal/gpx").reply(429, errorJson);

    await pressButton("Export GPX");

    expect(screen.getByText(/Too many tries/)).toBeOnTheScreen();
  });

  it("explains a course that is private or deleted", async () => {
    const app = createTestApp();
    app.api.onGet("/courses/ordal").reply(404, buildErrorBody("not_found"));

    await app.renderRoute("/courses/ordal");

    expect(await screen.findByText("This course isn’t available")).toBeOnTheScreen();
  });
});

it("says that My Records is incomplete when only the local courses load", async () => {
  const app = createTestApp();
  app.api.onGet("/courses/mine").reply(503);
  const { session } = await app.renderRoute("/my-records");
  const { account } = session.store.getState() as SignedInState;

  const recording = { id: "ordal", name: "Ordal pass", startedAt: "2027-01-02T09:00:00Z" };
  await act(() => getLocalCourses(account).addCourse(recording));

  expect(await screen.findByText(/synced courses didn’t load/)).toBeOnTheScreen();
});

describe("GPX import in My Records", () => {
  async function renderWithPickedFile(sizeBytes = 1000) {
    const app = createTestApp();
    app.api.onGet("/courses/mine").reply(200, buildPage([]));
    const file = { uri: "file:///ride.gpx", name: "ride.gpx", type: "application/octet-stream" };
    app.adapters.documentPicker.pickDocument.mockResolvedValue({ file, sizeBytes });
    await app.renderRoute("/my-records");
    return app;
  }

  it("opens the imported course", async () => {
    const app = await renderWithPickedFile();
    app.api.onPost("/courses/import").reply(201, buildCourse());

    await pressButton("Import GPX");

    expect(app.getPathname()).toBe("/courses/ordal");
  });

  it("names the cause of a refusal", async () => {
    const app = await renderWithPickedFile();
    app.api.onPost("/courses/import").reply(422, buildErrorBody("gpx_empty"));

    await pressButton("Import GPX");

    expect(screen.getByText("That GPX file has no track, route or waypoints.")).toBeOnTheScreen();
  });

  it("refuses a file over 25 MB without uploading it", async () => {
    const app = await renderWithPickedFile(25 * 1024 * 1024 + 1);

    await pressButton("Import GPX");

    expect(screen.getByText(/up to 25 MB/)).toBeOnTheScreen();
    expect(app.api.history.post.map(({ url }) => url)).not.toContain("/courses/import");
  });
});
