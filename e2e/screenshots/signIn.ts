import { expect, test } from "../support/fixtures";
import { requestSignInCode } from "../support/signIn";

test("sign-in", async ({ openPhone }) => {
  const phone = await openPhone(null);
  await expect(phone.getButton("Email me a code")).toBeVisible();
  await phone.captureScreen("sign-in");

  await phone.getButton("Email me a code").click();
  await phone.captureScreen("sign-in-invalid-email");

  await requestSignInCode(phone, "marta@example.com");
  await phone.page.getByLabel("Sign-in code").fill("482");
  await phone.captureScreen("sign-in-code");

  await phone.page.getByLabel("Sign-in code").fill("482913");
  await expect(phone.getText("That code isn’t right")).toBeVisible();
  await phone.captureScreen("sign-in-incorrect-code");
});

test("sign-in after the session has expired", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  await marta.callApi("DELETE", "/auth/sessions/current");
  const phone = await openPhone(marta);
  await expect(phone.getText("You were signed out.")).toBeVisible();
  await phone.captureScreen("sign-in-expired");
});

test("sign-in without a connection", async ({ openPhone }) => {
  const phone = await openPhone(null, "/", { isOffline: true });
  await requestSignInCode(phone, "marta@example.com");
  await expect(phone.getText("Can’t reach Byway.")).toBeVisible();
  await phone.captureScreen("sign-in-offline");
});
