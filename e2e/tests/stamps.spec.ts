import { offsetCoordinate } from "../../client/src/core/geometry";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import type { Rider } from "../support/rider";
import { createStampTour, GELIDA_SPOT } from "../support/stamps";

function getArrowDegrees(phone: Phone) {
  return phone.page.getByTestId("compass-arrow").evaluate((arrow) => {
    const { a: cosine, b: sine } = new DOMMatrix(getComputedStyle(arrow).transform);
    return Math.round((Math.atan2(sine, cosine) * 180) / Math.PI);
  });
}

async function listStamps(rider: Rider) {
  return (await rider.callApi("GET", "/users/me/stamps")).items;
}

test("acceptance check 11: the arrow leads to a spot, where check-in succeeds once", async ({
  server,
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const phone = await openPhone(marta, `/stamp-tours/${await createStampTour(server)}`, {
    position: offsetCoordinate(GELIDA_SPOT, 300, 270),
    headingDegrees: 30,
  });
  await expect(phone.page.getByLabel("300 m", { exact: true })).toBeVisible();
  await expect(phone.getButton("Check in")).toBeDisabled();
  await expect.poll(() => getArrowDegrees(phone)).toBe(60);

  await phone.updateDevice({ position: offsetCoordinate(GELIDA_SPOT, 90, 270) });
  await phone.getButton("Check in").click();

  await expect(phone.getText("Stamp collected!")).toBeVisible();
  await expect.poll(() => listStamps(marta)).toMatchObject([{ spot: { name: "Gelida" } }]);
  await phone.getButton("Close").click();
  await expect(phone.getButton("Check in")).toBeHidden();
});

test("a check-in made offline survives a restart and reaches the server", async ({
  server,
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const phone = await openPhone(marta, `/stamp-tours/${await createStampTour(server)}`, {
    position: GELIDA_SPOT,
  });
  await expect(phone.getButton("Check in")).toBeEnabled();
  await phone.updateDevice({ isOffline: true });
  await phone.getButton("Check in").click();
  await phone.getButton("Close").click();
  await expect(phone.getText("Waiting to sync")).toBeVisible();
  await phone.page.reload();
  await expect(phone.getButton("Back")).toBeVisible();
  expect(await listStamps(marta)).toEqual([]);

  await phone.updateDevice({ isOffline: false });

  await expect.poll(() => listStamps(marta)).toMatchObject([{ spot: { name: "Gelida" } }]);
  await expect(phone.getText("1 of 2 stamps")).toBeVisible();
});
