import { expect, test } from "../support/fixtures";
import { signIn, signUp } from "../support/signIn";
import { createTour } from "../support/tours";

const EMPTY_MESSAGE_BY_TAB = {
  "Popular Tours": "Public tours appear here",
  "Popular Courses": "Rides that other people record",
  "Friends’ Tours": "Add your friends",
  "Stamp Tours": "Stamp tours appear here",
};

test("acceptance check 1: after signing up, every Home tab shows its empty state", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(null);

  await signUp(phone, server, "Marta");

  for (const [tabName, emptyMessage] of Object.entries(EMPTY_MESSAGE_BY_TAB)) {
    await phone.selectTab(tabName);
    await expect(phone.getText(emptyMessage)).toBeVisible();
    await expect(phone.getText("No tours yet — create one.")).toBeVisible();
  }
});

test("a returning rider signs in with the emailed code", async ({
  server,
  createRider,
  openPhone,
}) => {
  await createRider("Marta");
  const phone = await openPhone(null);

  await signIn(phone, server, "marta@example.com");

  await expect(phone.page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a revoked session returns to sign-in", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  await marta.callApi("DELETE", "/auth/sessions/current");

  const phone = await openPhone(marta);

  await expect(phone.getText("You were signed out.")).toBeVisible();
});

test("a second account on the phone does not see the first one's tours", async ({
  server,
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  await createTour(marta, { visibility: "invite_only" });
  const phone = await openPhone(marta);
  await phone.getText("Garraf bends").waitFor();
  await phone.selectTab("Profile");
  await phone.getButton("Settings").click();
  await phone.getButton("Sign out").click();
  await phone.page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  // Without a response, only a cache could supply the next ride.
  await phone.page.route("**/tours/upcoming*", () => {});

  await signUp(phone, server, "Jordi");

  await expect(phone.getText("No tours yet — create one.")).toBeVisible();
  await expect(phone.getText("Garraf bends")).toHaveCount(0);
});
