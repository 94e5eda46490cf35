import { expect, test } from "../support/fixtures";

test("a returning rider signs in with the emailed code", async ({
  server,
  createRider,
  openPhone,
}) => {
  await createRider("Marta");
  const phone = await openPhone(null);

  await phone.page.getByLabel("Email", { exact: true }).fill(" Marta@Example.com ");
  await phone.getButton("Email me a code").click();
  await expect(phone.getText("Check your email")).toBeVisible();
  const emails = await (await server.get("/dev/emails?to=marta@example.com")).json();
  await phone.page.getByLabel("Sign-in code").fill(emails.at(-1).subject);

  await expect(phone.page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a revoked session returns to sign-in", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  await marta.callApi("DELETE", "/auth/sessions/current");

  const phone = await openPhone(marta);

  await expect(phone.getButton("Email me a code")).toBeVisible();
});
