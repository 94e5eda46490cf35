import { expect, test } from "../support/fixtures";
import { createJpeg, pickPhotos } from "../support/photos";
import { createTour } from "../support/tours";

test("another rider sees a new post with its photos and its tour", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  await createTour(marta, { title: "Garraf bends" });
  const authorPhone = await openPhone(marta, "/feed");
  await authorPhone.getButton("New post").click();
  await authorPhone.page.getByLabel("Your story").fill("Fresh tarmac above Begues.");
  const jpeg = await createJpeg(authorPhone);
  await pickPhotos(authorPhone, "Choose photo", [jpeg, jpeg]);
  await authorPhone.getButton("Link a tour or course").click();
  await authorPhone.getButton(/Garraf bends/).click();

  await authorPhone.getButton("Post").click();

  await expect(authorPhone.getButton("Open photo 2 of 2")).toBeVisible();
  const readerPhone = await openPhone(await createRider("Jordi"), "/feed");
  await expect(readerPhone.getText("Fresh tarmac above Begues.")).toBeVisible();
  await expect(readerPhone.getButton(/Garraf bends/)).toBeVisible();
  const image = readerPhone.getButton("Open photo 2 of 2").locator("img");
  await expect(image).not.toHaveJSProperty("naturalWidth", 0);
});

test("a photo over 10 MB is refused with an explanation", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/posts/new");
  await pickPhotos(phone, "Choose photo", [Buffer.alloc(11 * 1024 * 1024)]);

  await phone.getButton("Post").click();

  await expect(phone.getText(/That photo is over 10 MB/)).toBeVisible();
});

test("a scrolled feed returns to its top for a new post", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  for (let number = 1; number <= 15; number++)
    await marta.callApi("POST", "/posts", { text: `Ride ${number}.` });
  const phone = await openPhone(marta, "/feed");
  await phone.getText("Ride 15.").hover();
  await phone.page.mouse.wheel(0, 800);
  await expect(phone.getText("Ride 15.")).not.toBeInViewport();
  await phone.getButton("New post").click();
  await phone.page.getByLabel("Your story").fill("Ride 16.");

  await phone.getButton("Post").click();

  await expect(phone.getButton("New post")).toBeVisible();
  await expect(phone.getText("Ride 16.")).toBeInViewport();
});
