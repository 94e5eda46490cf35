import { expect, test } from "../support/fixtures";
import { Rider } from "../support/rider";
import { readSignInCode } from "../support/signIn";

test("profile and settings with demo content", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const phone = await openPhone(await createRider("Marta"), "/profile", {
    permissions: { microphone: "denied", camera: "undetermined" },
  });
  await expect(phone.getText("Ride time")).toBeVisible();
  await phone.captureScreen("profile");

  await phone.getButton("Edit profile").click();
  await phone.captureScreen("profile-edit");
  await phone.getButton(/picture$/).click();
  await phone.captureScreen("profile-edit-picture");
  await phone.getButton("Close").click();
  await phone.getButton("Back").click();

  await phone.getButton("Settings").click();
  await phone.captureScreen("settings");
  await phone.getText(/OpenStreetMap contributors/).scrollIntoViewIfNeeded();
  await phone.captureScreen("settings-account");
  await phone.getButton("Delete my account and data").click();
  await phone.captureScreen("settings-delete-account");
  await phone.getButton("Keep my account").click();
  await phone.getButton("Sign out").click();
  await phone.captureScreen("settings-sign-out");
});

test("profile of a new rider", async ({ server, createRider, openPhone }) => {
  await createRider("Jordi");
  const email = "montserrat@example.com";
  await server.post("/auth/codes", { data: { email } });
  const response = await server.post("/auth/sessions", {
    data: { email, code: await readSignInCode(server, email) },
  });
  const phone = await openPhone(new Rider(server, await response.json()));
  await expect(phone.getButton("Start riding")).toBeVisible();
  await phone.captureScreen("profile-setup");

  await phone.page.getByLabel("Nickname").fill("jordi");
  await phone.getButton("Start riding").click();
  await phone.captureScreen("profile-setup-taken");

  await phone.page.getByLabel("Nickname").fill("Montserrat Puigdomèn");
  await phone.page
    .getByLabel("Bike model")
    .fill("Harley-Davidson CVO Road Glide Limited Anniversary Edition");
  await phone.getButton("Start riding").click();
  await phone.selectTab("Profile");
  await phone.captureScreen("profile-empty");
});

test("profile without a connection or photo access", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/profile", {
    isOffline: true,
    permissions: { photos: "denied", camera: "denied" },
  });
  await expect(phone.getText(/^Offline/)).toBeVisible();
  await phone.captureScreen("profile-offline");

  await phone.getButton("Edit profile").click();
  await phone.captureScreen("profile-edit-offline-denied");
});
