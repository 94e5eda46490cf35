import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildCurrentUser, buildPage } from "../../../testing/factories";
import { buildPost } from "../../../testing/postFactories";
import { createTestApp, type TestApp } from "../../../testing/testApp";
import { pressButton } from "../../../testing/userActions";

const TOTALS = { distanceM: 1_284_000, movingTimeS: 93_600, courseCount: 14, tourCount: 3 };

function createProfileApp(user = buildCurrentUser()) {
  const app = createTestApp({ user });
  app.api.onGet("/users/me/totals").reply(200, TOTALS);
  app.api.onGet("/users/me/stamps").reply(200, buildPage([]));
  app.api
    .onGet("/posts", { params: { authorId: "marta", limit: "20" } })
    .reply(200, buildPage([buildPost({ text: "Dry roads today." })]));
  return app;
}

describe("Profile", () => {
  it("shows the riding totals", async () => {
    await createProfileApp().renderRoute("/profile");

    expect(await screen.findByLabelText("Distance 1284 km")).toBeVisible();
    expect(screen.getByLabelText("Ride time 26 h")).toBeVisible();
    expect(screen.getByLabelText("Rides 14")).toBeVisible();
    expect(screen.getByLabelText("Tours 3")).toBeVisible();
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

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await screen.findByLabelText("Rides 15")).toBeVisible();
  });

  it("lists the rider's own posts", async () => {
    await createProfileApp().renderRoute("/profile");

    expect(await screen.findByText("Dry roads today.")).toBeOnTheScreen();
  });

  it("shows a change made on another phone", async () => {
    const app = createProfileApp();
    app.api.onGet("/users/me").reply(200, buildCurrentUser({ bikeModel: "Ténéré 700" }));

    await app.renderRoute("/profile");

    expect(await screen.findByText("Ténéré 700")).toBeOnTheScreen();
  });
});

describe("Edit Profile", () => {
  async function openEditor(app: TestApp) {
    await app.renderRoute("/profile");
    await pressButton("Edit profile");
  }

  it("returns to the profile with the saved nickname", async () => {
    const app = createProfileApp();
    app.api.onPatch("/users/me").reply(200, buildCurrentUser({ nickname: "Martona" }));
    await openEditor(app);
    fireEvent.changeText(screen.getByLabelText("Nickname"), "Martona");

    await pressButton("Save");

    expect(await screen.findByText("Martona")).toBeVisible();
  });

  it("removes the picture", async () => {
    const app = createProfileApp(buildCurrentUser({ photoUrl: "/media/marta.jpg" }));
    app.api.onPatch("/users/me").reply(200, buildCurrentUser());
    await openEditor(app);
    await pressButton("Change picture");
    await pressButton("Remove picture");

    await pressButton("Save");

    await waitFor(() => expect(app.getPathname()).toBe("/profile"));
    expect(JSON.parse(app.api.history.patch[0].data).photoUrl).toBeNull();
  });

  it("asks before discarding a change", async () => {
    await openEditor(createProfileApp());
    fireEvent.changeText(screen.getByLabelText("Nickname"), "Martona");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });
});
