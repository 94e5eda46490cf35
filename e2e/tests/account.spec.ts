import { expect, test } from "../support/fixtures";
import { createJpeg, pickPhotos } from "../support/photos";
import { createTour } from "../support/tours";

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

test("deleting an account removes it from the phone and from other riders", async ({
  createRider,
  openPhone,
}) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  const tour = await createTour(marta, { members: [jordi] });
  await marta.callApi("POST", "/posts", { text: "Dry roads today." });
  const phone = await openPhone(marta, "/profile");
  const readDeviceStorage = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readDeviceStorage).toContain("Dry roads today.");

  await phone.getButton("Settings").click();
  await phone.getButton("Delete my account and data").click();
  await phone.getButton("Delete everything").click();

  await expect(phone.getButton("Email me a code")).toBeVisible();
  await expect.poll(readDeviceStorage).not.toContain(marta.id);
  expect((await jordi.callApi("GET", "/posts")).items).toEqual([]);
  expect((await jordi.callApi("GET", `/tours/${tour.id}`)).status).toBe("cancelled");
});
