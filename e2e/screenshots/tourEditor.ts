import { expect, test } from "../support/fixtures";
import {
  addPlaces,
  buildLongestItinerary,
  createLoopCourse,
  longPressMap,
  searchPlaces,
} from "../support/tourEditor";
import { createTour } from "../support/tours";

test("tour editor: a new tour", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/tours/new");
  await expect(phone.getButton("Add start")).toBeVisible();
  await phone.captureScreen("editor-empty");

  await addPlaces(phone, "Gavà");
  await phone.captureScreen("editor-start-only");

  await addPlaces(phone, "Begues", "Vallirana", "Corbera de Llobregat", "Gelida");
  await expect(phone.getText("No highways")).toBeVisible();
  await phone.captureScreen("editor-route");

  await phone.getButton(/^1 Begues/).click();
  await phone.captureScreen("editor-waypoint-actions");
  await phone.getButton("Close").click();

  await phone.getButton("Hide the waypoints").click();
  await phone.captureScreen("editor-collapsed");

  await phone.getButton("Next: details").click();
  await phone.captureScreen("editor-details");

  await phone.page.route("**/tours", (route) => route.fulfill({ status: 500 }));
  await phone.getButton("Save tour").click();
  await phone.captureScreen("editor-details-error");

  await phone.page.getByLabel("Title").fill("");
  await phone.page.getByLabel("Date").fill("2020-01-01");
  await phone.getButton("Save tour").click();
  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("editor-details-invalid-offline");

  await phone.getButton("Back to the route").click();
  await phone.getButton("Close editor").click();
  await phone.captureScreen("editor-discard");
});

test("tour editor: search", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/tours/new", {
    permissions: { location: "denied" },
  });
  await addPlaces(phone, "Gavà", "Begues");
  await searchPlaces(phone, "");
  await phone.captureScreen("editor-search");

  await phone.page.getByLabel("Search places").fill("ordal");
  await expect(phone.getButton(/^Port de l'Ordal/)).toBeVisible();
  await phone.captureScreen("editor-search-results");

  await phone.page.getByLabel("Search places").fill("atlantis");
  await expect(phone.getText("No places found")).toBeVisible();
  await phone.captureScreen("editor-search-no-results");

  await phone.updateDevice({ isOffline: true });
  await phone.page.getByLabel("Search places").fill("sitges");
  await phone.captureScreen("editor-search-offline");
});

test("tour editor: routing states", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const tour = await createTour(marta);
  const phone = await openPhone(marta, `/tours/${tour.id}/edit`);
  await addPlaces(phone, "Àrea de servei");
  await expect(phone.getText("No route")).toBeVisible();
  await phone.captureScreen("editor-failed-leg");

  await phone.page.route("**/route", () => {});
  await longPressMap(phone);
  await phone.captureScreen("editor-loading");

  await phone.page.route("**/route", (route) =>
    route.fulfill({ status: 503, json: { code: "road_data_unavailable", message: "" } }),
  );
  await phone.getButton("Show the whole route").click();
  await phone.getButton("Reverse the route").click();
  await phone.captureScreen("editor-error");

  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("editor-offline");
});

test("tour editor: limits", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const waypoints = buildLongestItinerary().map((waypoint) => ({
    ...waypoint,
    name: `${waypoint.name}, the viewpoint above Sant Pere de Riudebitlles`,
  }));
  const tour = await createTour(marta, { waypoints });
  const phone = await openPhone(marta, `/tours/${tour.id}/edit`);
  await expect(phone.getText("No highways")).toBeVisible();
  await phone.captureScreen("editor-waypoint-limit", () =>
    phone.getButton(/^Add waypoint/).click(),
  );

  await marta.callApi("POST", `/tours/${tour.id}/cancel`);
  const otherPhone = await openPhone(marta, `/tours/${tour.id}/edit`);
  await expect(otherPhone.getText("This tour can’t be edited")).toBeVisible();
  await otherPhone.captureScreen("editor-not-editable");
});

test("tour editor: from a course", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const course = await createLoopCourse(marta);
  const phone = await openPhone(marta, `/tours/new?courseId=${course.id}`);
  await expect(phone.getText("No highways")).toBeVisible();
  await phone.captureScreen("editor-from-course");

  await phone.page.route("**/tours", () => {});
  await phone.getButton("Next: details").click();
  await phone.getButton("Save tour").click();
  await phone.captureScreen("editor-details-saving");

  await phone.page.route("**/courses/*", () => {});
  await phone.page.goto("/tours/new?courseId=pending");
  await expect(phone.getButton("Back")).toBeVisible();
  await phone.captureScreen("editor-source-loading");
});
