import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import type { PostResponse } from "../../../api/generated";
import { buildCourse } from "../../../testing/courseFactories";
import { buildErrorBody, buildRider } from "../../../testing/factories";
import { buildPost, servePosts } from "../../../testing/postFactories";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { buildTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

async function renderFeed(posts: PostResponse[]) {
  const app = createTestApp();
  servePosts(app.api, posts);
  await app.renderRoute("/feed");
  await advanceTime(100);
  return app;
}

it("shows a post's author, age and text", async () => {
  const createdAt = new Date(Date.now() - 25.5 * 60_000).toISOString();

  await renderFeed([buildPost({ author: buildRider("Jordi"), text: "Fresh tarmac.", createdAt })]);

  expect(screen.getByText("Jordi")).toBeVisible();
  expect(screen.getByText("25 min ago")).toBeVisible();
  expect(screen.getByText("Fresh tarmac.")).toBeVisible();
});

it("leads from an empty feed to the editor", async () => {
  const app = await renderFeed([]);

  await pressButton("Write a post");

  expect(app.getPathname()).toBe("/posts/new");
});

it("keeps the posts under the offline banner", async () => {
  const app = await renderFeed([buildPost({ text: "Fresh tarmac." })]);

  act(() => app.adapters.network.setAvailable(false));

  expect(screen.getByText(/^Offline/)).toBeVisible();
  expect(screen.getByText("Fresh tarmac.")).toBeVisible();
});

it("expands a long text", async () => {
  await renderFeed([buildPost({ text: `${"Bend. ".repeat(60)}The end.` })]);

  await pressButton(/Show more/);

  expect(screen.getByText(/The end\.$/)).toBeVisible();
});

it("opens the viewer at the tapped photo", async () => {
  await renderFeed([buildPost({ photoUrls: ["/media/a.jpg", "/media/b.jpg", "/media/c.jpg"] })]);

  await pressButton("Open photo 2 of 3");

  expect(await screen.findByText("2 of 3")).toBeVisible();
});

describe("a photo that does not load in the grid", () => {
  async function renderFailedPhoto() {
    const app = await renderFeed([buildPost({ photoUrls: ["/media/a.jpg"] })]);
    fireEvent(screen.getByTestId("photo"), "error", { nativeEvent: { error: "timeout" } });
    return app;
  }

  it("is labelled", async () => {
    await renderFailedPhoto();

    expect(screen.getByText("Didn’t load")).toBeVisible();
  });

  it("is requested again when the connection returns", async () => {
    const { adapters } = await renderFailedPhoto();
    act(() => adapters.network.setAvailable(false));

    await act(async () => adapters.network.setAvailable(true));

    expect(screen.getByTestId("photo")).toBeOnTheScreen();
  });
});

describe("a photo that does not load in the viewer", () => {
  function failImageRequest() {
    fireEvent(screen.getByTestId("fitted-photo"), "error", { nativeEvent: { error: "timeout" } });
  }

  async function openFailingPhoto() {
    await renderFeed([buildPost({ photoUrls: ["/media/a.jpg"] })]);
    await pressButton("Open photo 1 of 1");
    failImageRequest();
  }

  it("is replaced by its thumbnail", async () => {
    await openFailingPhoto();

    expect(screen.getByTestId("fitted-photo")).toHaveProp("source", [
      { uri: expect.stringContaining("thumbnail") },
    ]);
  });

  it("is explained when its thumbnail fails too", async () => {
    await openFailingPhoto();

    failImageRequest();

    expect(screen.getByText("This photo didn’t load")).toBeOnTheScreen();
  });

  it("is requested again at full size on Retry", async () => {
    await openFailingPhoto();
    failImageRequest();

    await pressButton("Retry");

    expect(screen.getByTestId("fitted-photo")).toHaveProp("source", [
      { uri: expect.stringContaining("/media/a.jpg") },
    ]);
  });
});

it("hides the viewer when a notification opens another screen", async () => {
  await renderFeed([buildPost({ photoUrls: ["/media/a.jpg"] })]);
  await pressButton("Open photo 1 of 1");

  act(() => router.navigate("/notifications"));
  await advanceTime(100);

  expect(screen.queryByLabelText("Photos")).toBeNull();
});

it("shows a linked course's moving time, as Course Detail does", async () => {
  await renderFeed([buildPost({ course: buildCourse({ movingTimeS: 2400, durationS: 3000 }) })]);

  expect(screen.getByText("36.0 km · 40 min")).toBeVisible();
});

it("opens the linked course", async () => {
  const app = await renderFeed([buildPost({ course: buildCourse() })]);

  await pressButton(/Ordal pass/);

  expect(app.getPathname()).toBe("/courses/ordal");
});

it("opens the linked tour", async () => {
  const tour = buildTour({ id: "garraf", title: "Garraf bends" });
  const app = await renderFeed([buildPost({ tourId: tour.id, tour })]);

  await pressButton(/Garraf bends/);

  expect(app.getPathname()).toBe("/tours/garraf");
});

it("offers only report and block for another rider's post", async () => {
  await renderFeed([buildPost({ author: buildRider("Jordi") })]);

  await pressButton("Options for Jordi’s post");

  expect(screen.getByText("Report post")).toBeOnTheScreen();
  expect(screen.getByText("Block Jordi")).toBeOnTheScreen();
  expect(screen.queryByText("Delete post")).toBeNull();
});

it("shows an edited post although the feed fails to reload", async () => {
  const app = await renderFeed([buildPost({ id: "own" })]);
  app.api.onGet("/posts/own").reply(200, buildPost({ id: "own" }));
  app.api.onPatch("/posts/own").reply(200, buildPost({ id: "own", text: "Wet after all." }));
  app.api.onGet("/posts").reply(500);
  await pressButton("Options for Marta’s post");
  await pressButton("Edit post");

  await pressButton("Save");

  expect(screen.getByText("Wet after all.")).toBeVisible();
});

describe("deleting an own post", () => {
  async function openConfirmation() {
    const app = await renderFeed([buildPost({ id: "own" })]);
    await pressButton("Options for Marta’s post");
    await pressButton("Delete post");
    return app;
  }

  it.each([204, 404])("removes it on a %i although the feed fails to reload", async (status) => {
    const app = await openConfirmation();
    app.api.onDelete("/posts/own").reply(status, buildErrorBody("not_found"));
    app.api.onGet("/posts").reply(500);

    await pressButton("Delete post");

    expect(screen.getByText("No posts yet")).toBeVisible();
  });

  it("is busy until the server answers", async () => {
    const app = await openConfirmation();
    app.api.onDelete("/posts/own").withDelayInMs(5000).reply(204);

    await pressButton("Delete post");

    expect(screen.getByRole("button", { name: "Delete post" })).toBeBusy();
  });

  it("shows why it failed", async () => {
    const app = await openConfirmation();
    app.api.onDelete("/posts/own").reply(503, buildErrorBody("service_unavailable"));

    await pressButton("Delete post");

    expect(screen.getByText(/server isn’t available/)).toBeOnTheScreen();
  });
});
