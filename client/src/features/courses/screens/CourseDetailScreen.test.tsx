import { act, fireEvent, screen } from "@testing-library/react-native";

import { encodePolyline } from "../../../core/geometry";
import { buildCourse } from "../../../testing/courseFactories";
import { buildErrorBody, buildRider } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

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

it("shows no ride time for a track without timestamps", async () => {
  await renderCourse(buildCourse({ startedAt: null, durationS: null, movingTimeS: null }));

  expect(screen.getByLabelText(/^Ride time –/)).toBeOnTheScreen();
});

it("shows the elevation profile", async () => {
  await renderCourse(buildCourse({ elevationProfileM: [100, 500, 200] }));

  expect(screen.getByLabelText("Between 100 m and 500 m")).toBeOnTheScreen();
});

it("omits the elevation profile of a track without altitudes", async () => {
  await renderCourse(buildCourse({ elevationGainM: null, elevationProfileM: [] }));

  expect(screen.queryByText("Elevation")).toBeNull();
});

it("offers no owner controls on another rider's course", async () => {
  await renderCourse(buildCourse({ owner: buildRider("Jordi"), isPublic: true }));

  expect(screen.queryByLabelText(/Share with all riders|More actions/)).toBeNull();
});

it.each([true, false])("sets isPublic to %s with the Share switch", async (isPublic) => {
  const app = await renderCourse(buildCourse({ isPublic: !isPublic }));

  fireEvent.press(screen.getByRole("switch", { name: "Share with all riders" }));
  await advanceTime(100);

  expect(listRequestBodies(app.api, "patch", "/courses/ordal")).toEqual([{ isPublic }]);
});

it("draws the trimmed track on top before the course is shared", async () => {
  const trimmedPath = [
    { lat: 41.31, lon: 2 },
    { lat: 41.61, lon: 2 },
  ];

  await renderCourse(buildCourse({ sharedPolylines: [encodePolyline(trimmedPath)] }));

  expect(screen.getAllByTestId("map-polyline").at(-1)).toHaveProp("path", trimmedPath);
});

it("turns the Share switch back when the server refuses", async () => {
  const app = await renderCourse();
  app.api.onPatch().reply(503, buildErrorBody("service_unavailable"));

  fireEvent.press(screen.getByRole("switch", { name: "Share with all riders" }));
  await screen.findByText(/server isn’t available/);
  await advanceTime(100);

  expect(screen.getByLabelText("Share with all riders")).not.toBeChecked();
});

it("says that sharing hides a quarter of a short course", async () => {
  await renderCourse(buildCourse({ distanceM: 800 }));

  expect(screen.getByText(/first and last 200 m/)).toBeOnTheScreen();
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

  expect(listRequestBodies(app.api, "patch", "/courses/ordal")).toEqual([{ name: "Begues" }]);
});

it.each(["Rename", "Delete"])("does not offer %s offline", async (name) => {
  const app = await renderCourse();
  act(() => app.adapters.network.setAvailable(false));

  await pressButton("More actions");

  expect(screen.getByText(name)).toBeDisabled();
});

it("closes after the course is deleted", async () => {
  const app = await renderCourse();
  app.api.onDelete("/courses/ordal").reply(204);
  app.api.onGet("/courses/ordal").reply(404, buildErrorBody("not_found"));
  await pressButton("More actions");
  await pressButton("Delete");

  await pressButton("Delete course");

  expect(app.getPathname()).toBe("/");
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
