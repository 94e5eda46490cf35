import { expect, test } from "../support/fixtures";

test("sign-in", async ({ openPhone }) => {
  const phone = await openPhone(null);
  await expect(phone.getButton("Email me a code")).toBeVisible();
  await phone.captureScreen("sign-in");

  await phone.getButton("Email me a code").click();
  await phone.captureScreen("sign-in-invalid-email");

  await phone.page.getByLabel("Email", { exact: true }).fill("marta@example.com");
  await phone.getButton("Email me a code").click();
  await phone.page.getByLabel("Sign-in code").fill("482");
  await phone.captureScreen("sign-in-code");

  await phone.page.getByLabel("Sign-in code").fill("482913");
  await expect(phone.getText("That code isn’t right")).toBeVisible();
  await phone.captureScreen("sign-in-incorrect-code");
});
