import { act, fireEvent, screen } from "@testing-library/react-native";

import type { TourSummary } from "../../../api/generated";
import { buildCourse } from "../../../testing/courseFactories";
import { buildPage, buildRider } from "../../../testing/factories";
import { createTestApp, type TestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { buildMember, buildTour, serveTour } from "../../../testing/tourFactories";
import { pressButton, pullToRefresh, selectTab } from "../../../testing/userActions";

type Lists = Partial<Record<"popular" | "friends" | "upcoming", TourSummary[]>>;

function createApp({ popular = [], friends = [], upcoming = [] }: Lists = {}) {
  const app = createTestApp();
  app.api.onGet("/tours/popular").reply(200, popular);
  app.api.onGet("/tours/friends").reply(200, buildPage(friends));
  app.api.onGet("/tours/upcoming").reply(200, buildPage(upcoming));
  return app;
}

it("shows a tour’s date, title, distance, member count and host on its card", async () => {
  jest.setSystemTime(new Date("2027-01-14T08:00:00"));
  const tour = buildTour({
    host: buildRider("Pau"),
    startAt: "2027-01-16T09:00:00",
    memberCount: 12,
  });

  await createApp({ popular: [tour] }).renderRoute("/");

  expect(await screen.findByRole("button", { name: /Garraf bends/ })).toHaveTextContent(
    /Sat 16 Jan · 09:00.*Garraf bends.*7\.2km.*12 riders.*Hosted by Pau/,
  );
});

it("keeps the selected list while the rider visits another tab", async () => {
  await createApp().renderRoute("/");
  await selectTab("Friends’ Tours");
  await selectTab("Feed");

  await selectTab("Home");

  expect(screen.getByRole("tab", { name: "Friends’ Tours" })).toBeSelected();
});

it("opens on Stamp Tours from an empty stamp collection", async () => {
  const app = createApp();
  app.api.onGet("/users/me/stamps").reply(200, buildPage([]));
  await app.renderRoute("/profile");

  await pressButton(/No stamps yet/);

  expect(screen.getByRole("tab", { name: "Stamp Tours" })).toBeSelected();
});

it("has no map view in its list", async () => {
  await createApp({ popular: [buildTour()] }).renderRoute("/");
  await screen.findByText("Garraf bends");

  expect(screen.queryByTestId("map-surface")).toBeNull();
});

it("shows a skeleton while the list loads", async () => {
  const app = createApp();
  app.api.onGet("/tours/popular").reply(() => new Promise(() => {}));

  await app.renderRoute("/");

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("loads a failed list again on Retry", async () => {
  const app = createApp();
  app.api.onGet("/tours/popular").reply(500);
  await app.renderRoute("/");
  await screen.findByText("That didn’t load");
  app.api.onGet("/tours/popular").reply(200, [buildTour()]);

  await pressButton("Retry");

  expect(screen.getByText("Garraf bends")).toBeOnTheScreen();
});

it("opens a tour from its card", async () => {
  const app = createApp({ popular: [buildTour()] });
  await app.renderRoute("/");
  await screen.findByText("Garraf bends");

  await pressButton(/Garraf bends/);

  expect(app.getPathname()).toBe("/tours/garraf");
});

it("opens a tour only once for a double tap", async () => {
  const app = createApp({ popular: [buildTour()] });
  await app.renderRoute("/");
  const card = await screen.findByRole("button", { name: /Garraf bends/ });
  fireEvent.press(card);
  fireEvent.press(card);
  await advanceTime(100);

  await pressButton("Back");

  expect(app.getPathname()).toBe("/");
});

describe("a popular course’s card", () => {
  async function renderCard() {
    const app = createApp();
    const course = buildCourse({
      owner: buildRider("Pau"),
      startedAt: "2027-01-02T09:00:00",
      useCount: 3,
    });
    app.api.onGet("/courses/popular").reply(200, [course]);
    await app.renderRoute("/");
    await selectTab("Popular Courses");
    await screen.findByText("Ordal pass");
    return app;
  }

  it("shows the date, name, distance, owner and use count", async () => {
    await renderCard();

    expect(screen.getByRole("button", { name: /Ordal pass/ })).toHaveTextContent(
      /2 Jan.*Ordal pass.*36\.0km.*Pau.*Used in 3 tours/,
    );
  });

  it("opens Course Detail", async () => {
    const app = await renderCard();

    await pressButton(/Ordal pass/);

    expect(app.getPathname()).toBe("/courses/ordal");
  });
});

it("lists the tours of friends in their own tab", async () => {
  await createApp({ friends: [buildTour({ title: "Beach run" })] }).renderRoute("/");

  await selectTab("Friends’ Tours");

  expect(await screen.findByText("Beach run")).toBeOnTheScreen();
});

it("opens the next ride from its banner", async () => {
  const app = createApp({ upcoming: [buildTour()] });
  await app.renderRoute("/");

  fireEvent.press(await screen.findByRole("button", { name: /Your next ride/ }));
  await advanceTime(100);

  expect(app.getPathname()).toBe("/tours/garraf");
});

it("reloads the next ride on a pull", async () => {
  const app = createApp();
  await app.renderRoute("/");
  app.api.onGet("/tours/upcoming").reply(200, buildPage([buildTour({ status: "live" })]));

  await pullToRefresh();

  expect(screen.getByText("Your ride is live")).toBeVisible();
});

it("opens the Tour Editor from the floating button", async () => {
  const app = createApp({ popular: [buildTour()] });
  await app.renderRoute("/");

  await pressButton("Create a tour");

  expect(app.getPathname()).toBe("/tours/new");
});

it("disables tour creation offline", async () => {
  const app = createApp({ popular: [buildTour()] });
  await app.renderRoute("/");

  act(() => app.adapters.network.setAvailable(false));

  expect(await screen.findByRole("button", { name: "Create a tour" })).toBeDisabled();
});

it("keeps the list under the Offline banner when the server times out", async () => {
  const app = createApp({ popular: [buildTour()] });
  await app.renderRoute("/");
  await screen.findByText("Garraf bends");
  app.api.resetHandlers();
  app.api.onAny().timeout();

  await advanceTime(30_000);

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText("Garraf bends")).toBeOnTheScreen();
});

describe("an upcoming tour that was never opened", () => {
  async function openNextRideOffline(app: TestApp) {
    await advanceTime(100);
    act(() => app.adapters.network.setAvailable(false));
    await pressButton(/Your next ride/);
  }

  async function refetchListsByNavigating() {
    await advanceTime(20_000);
    await pressButton("Notifications");
    await pressButton("Back");
  }

  it("opens offline", async () => {
    const app = createApp({ upcoming: [buildTour()] });
    serveTour(app.api, buildTour(), [buildMember("Neus")]);
    await app.renderRoute("/");
    await screen.findByText("Garraf bends");

    await openNextRideOffline(app);

    expect(screen.getByText("Neus")).toBeOnTheScreen();
  });

  it("opens offline although its first download failed", async () => {
    const app = createApp({ upcoming: [buildTour()] });
    app.api.onGet("/tours/garraf").reply(503);
    await app.renderRoute("/");
    await screen.findByText("Garraf bends");
    await advanceTime(100);
    serveTour(app.api, buildTour(), [buildMember("Neus")]);
    await refetchListsByNavigating();

    await openNextRideOffline(app);

    expect(screen.getByText("Neus")).toBeOnTheScreen();
  });
});
