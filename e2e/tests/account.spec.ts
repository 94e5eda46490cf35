import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import { createJpeg, pickPhotos } from "../support/photos";
import { createTour } from "../support/tours";

async function deleteAccount(phone: Phone) {
  await phone.getButton("Settings").click();
  await phone.getButton("Delete my account and data").click();
  await phone.getButton("Delete everything").click();
  await phone.getButton("Email me a code").waitFor();
}

test("a rider changes their profile picture", async ({ createRider, openPhone, server }) => {
  const marta = await createRider("Marta");
  const phone = await openPhone(marta, "/profile");
  await phone.getButton("Edit profile").click();
  await phone.getButton("Add a picture").click();
  await pickPhotos(phone, "Take photo", [await createJpeg(phone)]);

  await phone.getButton("Save").click();

  await expect(phone.getText("Profile saved.")).toBeVisible();
  const { photoUrl } = await marta.callApi("GET", "/users/me");
  await expect(await server.get(photoUrl)).toBeOK();
});

test("deleting an account erases it from the phone", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  await marta.callApi("POST", "/posts", { text: "Dry roads today." });
  const phone = await openPhone(marta, "/profile");
  const readDeviceStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readDeviceStorage).toContain("Dry roads today.");

  await deleteAccount(phone);

  await expect.poll(readDeviceStorage).not.toContain(marta.id);
});

test("deleting an account cancels the tours that it hosts", async ({ createRider, openPhone }) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  const tour = await createTour(marta, { members: [jordi] });

  await deleteAccount(await openPhone(marta, "/profile"));

  const memberPhone = await openPhone(jordi, `/tours/${tour.id}`);
  await expect(memberPhone.getText("This tour was cancelled.")).toBeVisible();
});

test("deleting an account removes its posts for other riders", async ({
  createRider,
  openPhone,
}) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  await marta.callApi("POST", "/posts", { text: "Dry roads today." });

  await deleteAccount(await openPhone(marta, "/profile"));

  expect((await jordi.callApi("GET", "/posts")).items).toEqual([]);
});
