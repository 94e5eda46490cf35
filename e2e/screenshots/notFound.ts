import { expect, test } from "../support/fixtures";

test("unknown link", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/unknown");
  await expect(phone.getText(/page/)).toBeVisible();
  await phone.captureScreen("not-found");
});
