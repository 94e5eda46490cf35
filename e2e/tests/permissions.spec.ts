import { submitMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { createLiveTour } from "../support/liveRide";
import { createStampTour } from "../support/stamps";

const permissions = {
  location: "denied",
  microphone: "denied",
  photos: "denied",
  camera: "denied",
  notifications: "denied",
} as const;

test("the app is usable with every permission denied", async ({
  server,
  createRider,
  openPhone,
}) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  const tour = await createLiveTour(jordi, [marta]);
  await createStampTour(server, { title: "Hill towns" });
  const phone = await openPhone(marta, `/tours/${tour.id}/chat`, { permissions });

  await test.step("chat works", async () => {
    await submitMessage(phone, "On my way");
    await expect(phone.getText(/^Sent /)).toBeVisible();
  });

  await test.step("a post works without photos", async () => {
    await phone.page.goto("/posts/new");
    await phone.page.getByLabel("Your story").fill("Dry roads today.");
    await expect(phone.getButton(/photo$/)).toHaveCount(0);
    await phone.getButton("Post").click();
    await expect(phone.getButton("Options for Marta’s post")).toBeVisible();
  });

  await test.step("notifications arrive in the app", async () => {
    await phone.getButton(/^Notifications/).click();
    await expect(phone.getButton(/Jordi started/)).toBeVisible();
    await phone.getButton("Back").click();
  });

  await test.step("recording is disabled", async () => {
    await phone.selectTab("Record");
    await expect(phone.getButton("Start recording")).toBeDisabled();
  });

  await test.step("a stamp tour opens and explains what checking in needs", async () => {
    await phone.selectTab("Home");
    await phone.selectTab("Stamp Tours");
    await phone.getButton(/Hill towns/).click();
    await expect(phone.getText(/needs your location to point the way/)).toBeVisible();
  });

  await test.step("the rider joins a ride and its voice chat", async () => {
    await phone.page.goto(`/tours/${tour.id}`);
    await phone.getButton("Join ride").click();
    await expect(phone.getText(/You can see the group/)).toBeVisible();
    await expect(phone.getText(/1 in voice/)).toBeVisible();
  });
});
