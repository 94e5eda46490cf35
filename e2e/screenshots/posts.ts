import type { Locator } from "@playwright/test";

import { expect, test } from "../support/fixtures";
import { pickPhotos } from "../support/photos";
import { createTour } from "../support/tours";

function scrollIntoView(locator: Locator, block: ScrollLogicalPosition) {
  return locator.evaluate((element, options) => element.scrollIntoView(options), { block });
}

test("feed and editor with demo content", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const marta = await createRider("Marta");
  const phone = await openPhone(marta, "/feed");
  await expect(phone.getButton("Open photo 1 of 3")).toBeVisible();
  await phone.captureScreen("feed");

  // Found by label, because a sheet hides the roles of what is behind it.
  const ownPostMenu = phone.page.getByLabel("Options for Marta’s post");
  await ownPostMenu.click();
  await phone.captureScreen("feed-own-post-menu", () => scrollIntoView(ownPostMenu, "start"));
  await phone.getButton("Delete post").click();
  await phone.captureScreen("feed-delete-post", () => scrollIntoView(ownPostMenu, "start"));
  await phone.getButton("Cancel").click();

  await phone.getButton("Open photo 1 of 1").hover();
  await phone.captureScreen("feed-one-photo");
  await phone.page.mouse.wheel(0, 500);
  await phone.getButton("Open photo 5 of 5").scrollIntoViewIfNeeded();
  await phone.captureScreen("feed-five-photos", () =>
    scrollIntoView(phone.getButton("Open photo 1 of 5"), "center"),
  );
  await phone.getButton("Open photo 4 of 5").click();
  await phone.captureScreen("photo-viewer");
  await phone.getButton("Close").click();

  await phone.getButton("New post").click();
  await phone.captureScreen("post-editor-empty");
  await phone.getButton("Link a tour or course").click();
  await phone.captureScreen("post-editor-link-picker");
  await phone.page.getByRole("dialog").getByRole("button", { name: /^Tour/ }).first().click();
  await phone.page.getByLabel("Your story").fill("Cold start, warm tyres, empty roads.");
  const [{ photoUrls }] = (await marta.callApi("GET", "/posts")).items;
  const downloads = photoUrls.map(async (url: string) => (await server.get(url)).body());
  await pickPhotos(phone, "Choose photo", await Promise.all(downloads));
  await phone.captureScreen("post-editor");

  await phone.page.route("**/media", (route) => route.fulfill({ status: 503 }));
  await phone.getButton("Post").click();
  await phone.captureScreen("post-editor-failed");
  await phone.page.route("**/media", (route) =>
    route.fulfill({ status: 413, json: { code: "payload_too_large", message: "" } }),
  );
  await phone.getButton("Post").click();
  await phone.captureScreen("post-editor-photo-refused");
  await phone.page.route("**/media", () => {});
  await phone.getButton("Post").click();
  await phone.captureScreen("post-editor-uploading");
});

test("feed without content", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/feed");
  await expect(phone.getText("No posts yet")).toBeVisible();
  await phone.captureScreen("feed-empty");

  await phone.getButton("Write a post").click();
  await phone.getButton("Post").click();
  await phone.captureScreen("post-editor-invalid");
  await phone.getButton("Link a tour or course").click();
  await phone.captureScreen("post-editor-link-picker-empty");

  const uncachedPhone = await openPhone(await createRider("Jordi"), "/friends");
  await uncachedPhone.page.route("**/posts?*", () => {});
  await uncachedPhone.selectTab("Feed");
  await uncachedPhone.captureScreen("feed-loading");
  await expect(uncachedPhone.getButton("Retry")).toBeVisible({ timeout: 15_000 });
  await uncachedPhone.captureScreen("feed-error");
});

test("photos that do not load", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const phone = await openPhone(await createRider("Marta"), "/friends");
  await phone.page.route("**/media/**", (route) => route.abort());
  await phone.selectTab("Feed");
  await phone.captureScreen("feed-photos-missing");
  await phone.getButton("Open photo 1 of 3").click();
  await expect(phone.getText("This photo didn’t load").first()).toBeVisible();
  await phone.captureScreen("photo-viewer-error");
});

test("long post, offline and without photo access", async ({ createRider, openPhone }) => {
  const rider = await createRider("Montserrat Puigdomèn");
  await rider.callApi("PATCH", "/users/me", {
    bikeModel: "Harley-Davidson CVO Road Glide Limited Anniversary Edition",
  });
  await rider.callApi("POST", "/posts", { text: "One more bend, then another one. ".repeat(60) });
  const phone = await openPhone(rider, "/feed", {
    permissions: { photos: "denied", camera: "denied" },
  });
  await expect(phone.getText("Show more")).toBeVisible();
  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("feed-offline");

  await phone.getButton("New post").click();
  await phone.captureScreen("post-editor-denied");
});

test("editing a post whose link is hidden", async ({ createRider, openPhone }) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  const tour = await createTour(jordi);
  const post = await marta.callApi("POST", "/posts", { text: "Who’s in?", tourId: tour.id });
  await jordi.callApi("PUT", `/blocks/${marta.id}`);
  const phone = await openPhone(marta, `/posts/${post.id}/edit`);
  await expect(phone.getButton("Remove link")).toBeVisible();
  await phone.captureScreen("post-editor-hidden-link");
});
