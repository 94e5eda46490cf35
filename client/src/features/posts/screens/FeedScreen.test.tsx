import { act, screen } from "@testing-library/react-native";

import type { PostResponse } from "../../../api/generated";
import { buildRider } from "../../../testing/factories";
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

it("deletes an own post after confirmation", async () => {
  const app = await renderFeed([buildPost({ id: "own" })]);
  app.api.onDelete("/posts/own").reply(() => {
    servePosts(app.api, []);
    return [204];
  });
  await pressButton("Options for Marta’s post");
  await pressButton("Delete post");

  await pressButton("Delete");

  expect(await screen.findByText("No posts yet")).toBeVisible();
});
