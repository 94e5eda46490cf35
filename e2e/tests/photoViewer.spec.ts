import { expect, test } from "../support/fixtures";
import { performTouchGesture } from "../support/gestures";
import type { Phone } from "../support/phone";
import { createJpeg, pickPhotos } from "../support/photos";

const SCREEN_WIDTH = 390;

async function postTwoPhotosAndOpenFirst(phone: Phone) {
  const jpeg = await createJpeg(phone);
  await pickPhotos(phone, "Choose photo", [jpeg, jpeg]);
  await phone.getButton("Post").click();
  await phone.getButton("Open photo 1 of 2").click();
  const viewer = phone.page.getByRole("dialog", { name: "Photos" });
  await expect(viewer).toBeVisible();
  // The gallery moves the second photo aside once it has measured itself.
  await expect(viewer.getByTestId("child-1")).not.toBeInViewport();
  return viewer;
}

test("a sideways swipe shows the next photo", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/posts/new");
  const viewer = await postTwoPhotosAndOpenFirst(phone);

  await performTouchGesture(phone, { x: 340, y: 420, deltaX: -300 });

  await expect(viewer.getByText("2 of 2")).toBeVisible();
});

test("a pinch enlarges the photo", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/posts/new");
  const photo = (await postTwoPhotosAndOpenFirst(phone)).locator("img").first();

  await performTouchGesture(
    phone,
    { x: 165, y: 420, deltaX: -120 },
    { x: 225, y: 420, deltaX: 120 },
  );

  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(2 * SCREEN_WIDTH);
});

test("Retry loads a photo that failed", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/posts/new");
  await phone.page.route("**/media/*.jpg", (route) => route.abort());
  const viewer = await postTwoPhotosAndOpenFirst(phone);
  await phone.getButton("Retry").waitFor();
  await phone.page.unroute("**/media/*.jpg");

  await phone.getButton("Retry").click();

  await expect(viewer.locator("img").first()).not.toHaveJSProperty("naturalWidth", 0);
});

test("pulling the photo down closes the viewer", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/posts/new");
  const viewer = await postTwoPhotosAndOpenFirst(phone);

  await performTouchGesture(phone, { x: 195, y: 300, deltaY: 140 });

  await expect(viewer).toBeHidden();
});
