import { offsetCoordinate } from "../../client/src/core/geometry";
import { expect, test } from "../support/fixtures";
import { BEGUES_SPOT, createStampTour, GELIDA_SPOT } from "../support/stamps";

const STAMP_ANIMATION_DURATION_MS = 900;
const MONASTERY_SPOT = {
  name: "Reial Monestir de Sant Cugat del Vallès, by the west gate",
  lat: 41.4737,
  lon: 2.0848,
};

test("collecting stamps", async ({ server, createRider, openPhone }) => {
  const stampTourId = await createStampTour(server, {
    title: "Hill towns and monasteries between the Garraf and the Vallès",
    spots: [BEGUES_SPOT, GELIDA_SPOT, MONASTERY_SPOT],
  });
  const phone = await openPhone(await createRider("Marta"), `/stamp-tours/${stampTourId}`);
  await phone.getText("Waiting for a GPS signal").waitFor();
  await phone.captureScreen("stamp-tour-no-fix");

  await phone.updateDevice({ position: BEGUES_SPOT });
  await phone.getButton("Check in").click();
  await phone.page.waitForTimeout(STAMP_ANIMATION_DURATION_MS);
  await phone.captureScreen("stamp-tour-new-stamp");

  await phone.getButton("Next: Gelida").click();
  await phone.updateDevice({ position: offsetCoordinate(GELIDA_SPOT, 300, 220) });
  await phone.captureScreen("stamp-tour");

  await phone.updateDevice({ position: GELIDA_SPOT, isOffline: true });
  await phone.getButton("Check in").click();
  await phone.getButton(/^Next/).click();
  await phone.updateDevice({
    position: offsetCoordinate(MONASTERY_SPOT, 40, 90),
    headingDegrees: 250,
  });
  await phone.captureScreen("stamp-tour-offline");

  await phone.getButton("Check in").click();
  await phone.page.waitForTimeout(STAMP_ANIMATION_DURATION_MS);
  await phone.captureScreen("stamp-tour-complete");
});

test("refused check-in", async ({ server, createRider, openPhone }) => {
  const path = `/stamp-tours/${await createStampTour(server)}`;
  const phone = await openPhone(await createRider("Marta"), path, { position: BEGUES_SPOT });
  await phone.page.route("**/check-ins", (route) =>
    route.fulfill({ status: 422, json: { code: "check_in_out_of_range", message: "" } }),
  );
  await phone.getButton("Check in").click();
  await phone.getButton("Check in again").waitFor();
  const toast = phone.getText("No stamp for Begues");
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();
  await phone.captureScreen("stamp-tour-refused");

  await phone.page.route("**/check-ins", (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error", message: "" } }),
  );
  await phone.getButton("Check in again").click();
  await expect(toast).toBeInViewport();
  await expect(toast).not.toBeInViewport();
  await phone.captureScreen("stamp-tour-check-in-failed");
});

test("stamp tour without location", async ({ server, createRider, openPhone }) => {
  const path = `/stamp-tours/${await createStampTour(server)}`;
  const phone = await openPhone(await createRider("Marta"), path, {
    permissions: { location: "denied" },
  });
  await phone.getButton("Open settings").waitFor();
  await phone.captureScreen("stamp-tour-location-denied");
});

test("stamp tour list and collection", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const phone = await openPhone(await createRider("Marta"));
  await phone.selectTab("Stamp Tours");
  await phone.getText("Hill towns").waitFor();
  await phone.captureScreen("stamp-tours");

  await phone.selectTab("Profile");
  await phone.page.getByRole("heading", { name: "Stamps" }).waitFor();
  await phone.captureScreen("stamp-collection");
});
