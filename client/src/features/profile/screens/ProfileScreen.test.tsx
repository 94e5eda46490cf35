import { fireEvent, screen } from "@testing-library/react-native";

import { buildCurrentUser, buildPage } from "../../../testing/factories";
import { buildPost } from "../../../testing/postFactories";
import { createTestApp } from "../../../testing/testApp";
import { pressButton, pullToRefresh } from "../../../testing/userActions";

const TOTALS = { distanceM: 1_284_000, movingTimeS: 93_600, courseCount: 14, tourCount: 3 };
const OWN_POSTS_REQUEST = { params: { authorId: "marta", limit: "20" } };

function createProfileApp() {
  const app = createTestApp();
  app.api.onGet("/users/me/totals").reply(200, TOTALS);
  app.api.onGet("/users/me/stamps").reply(200, buildPage([]));
  app.api
    .onGet("/posts", OWN_POSTS_REQUEST)
    .reply(200, buildPage([buildPost({ text: "Dry roads today." })]));
  return app;
}

it("shows the riding totals", async () => {
  await createProfileApp().renderRoute("/profile");

  expect(await screen.findByLabelText("Distance 1284 km")).toBeVisible();
  expect(screen.getByLabelText("Ride time 26 h")).toBeVisible();
  expect(screen.getByLabelText("Rides 14")).toBeVisible();
  expect(screen.getByLabelText("Tours 3")).toBeVisible();
});

it.each([
  [{ courseCount: 1 }, "Ride 1"],
  [{ tourCount: 1 }, "Tour 1"],
])("labels %j in the singular", async (counts, expectedLabel) => {
  const app = createProfileApp();
  app.api.onGet("/users/me/totals").reply(200, { ...TOTALS, ...counts });

  await app.renderRoute("/profile");

  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

it("retries totals that failed to load", async () => {
  const app = createProfileApp();
  app.api.onGet("/users/me/totals").reply(503);
  await app.renderRoute("/profile");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  app.api.onGet("/users/me/totals").reply(200, TOTALS);

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText("Rides 14")).toBeVisible();
});

it("reloads the totals on a pull", async () => {
  const app = createProfileApp();
  await app.renderRoute("/profile");
  await screen.findByLabelText("Rides 14");
  app.api.onGet("/users/me/totals").reply(200, { ...TOTALS, courseCount: 15 });

  await pullToRefresh();

  expect(await screen.findByLabelText("Rides 15")).toBeVisible();
});

it("lists the rider's own posts", async () => {
  await createProfileApp().renderRoute("/profile");

  expect(await screen.findByText("Dry roads today.")).toBeOnTheScreen();
});

it("retries posts that failed to load", async () => {
  const app = createProfileApp();
  app.api.onGet("/posts", OWN_POSTS_REQUEST).reply(500);
  await app.renderRoute("/profile");
  await screen.findByText("Your posts didn’t load.");
  app.api.onGet("/posts", OWN_POSTS_REQUEST).reply(200, buildPage([buildPost({ text: "Sunny." })]));

  await pressButton("Retry");

  expect(await screen.findByText("Sunny.")).toBeOnTheScreen();
});

it("opens the Post Editor for a rider without posts", async () => {
  const app = createProfileApp();
  app.api.onGet("/posts", OWN_POSTS_REQUEST).reply(200, buildPage([]));
  await app.renderRoute("/profile");

  await pressButton("Write your first post");

  expect(app.getPathname()).toBe("/posts/new");
});

it("shows a change made on another phone", async () => {
  const app = createProfileApp();
  app.api.onGet("/users/me").reply(200, buildCurrentUser({ bikeModel: "Ténéré 700" }));

  await app.renderRoute("/profile");

  expect(await screen.findByText("Ténéré 700")).toBeOnTheScreen();
});

it.each([
  ["My Tours", "/my-tours"],
  ["My Records", "/my-records"],
  ["Edit profile", "/profile/edit"],
  ["Settings", "/settings"],
])("opens “%s” at %s", async (buttonName, expectedPathname) => {
  const app = createProfileApp();
  await app.renderRoute("/profile");

  await pressButton(buttonName);

  expect(app.getPathname()).toBe(expectedPathname);
});
