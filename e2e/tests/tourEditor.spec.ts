import type { TourResponse } from "../../client/src/api/generated";
import { calculateDistanceMeters, decodePolyline } from "../../client/src/core/geometry";
import { expect, test } from "../support/fixtures";
import type { Phone } from "../support/phone";
import {
  addPlaces,
  buildLongestItinerary,
  createLoopCourse,
  getDragHandles,
  longPressMap,
} from "../support/tourEditor";
import { BEGUES, createTour, GAVA, VALLIRANA } from "../support/tours";

interface LineFeature {
  properties: { kind: string };
  geometry: { coordinates: [number, number][] };
}

async function saveTour(phone: Phone): Promise<TourResponse> {
  await phone.getButton("Next: details").click();
  const saveResponse = phone.page.waitForResponse(
    (response) =>
      response.url().includes("/tours") && ["POST", "PATCH"].includes(response.request().method()),
  );
  await phone.getButton("Save tour").click();
  const tour = await (await saveResponse).json();
  await expect(phone.page).toHaveURL(`/tours/${tour.id}`);
  return tour;
}

test("acceptance check 2: an 11th waypoint is blocked with the limit message", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const tour = await createTour(marta, { waypoints: buildLongestItinerary().slice(1) });
  const phone = await openPhone(marta, `/tours/${tour.id}/edit`);
  await addPlaces(phone, "Collbató");
  await expect(phone.getText("10 of 10")).toBeVisible();

  await longPressMap(phone);

  await expect(phone.getText("Up to 10 waypoints.")).toBeVisible();
  await expect(getDragHandles(phone)).toHaveCount(12);
});

test("acceptance check 3: a saved route leaves out the faster motorway", async ({
  server,
  createRider,
  openPhone,
}) => {
  const features: LineFeature[] = (await (await server.get("/dev/base-map")).json()).features;
  const motorwayPoints = features
    .filter((feature) => feature.properties.kind === "motorway")
    .flatMap((feature) => feature.geometry.coordinates.map(([lon, lat]) => ({ lat, lon })));
  const phone = await openPhone(await createRider("Marta"), "/tours/new");
  await addPlaces(phone, "Castelldefels", "Sitges");

  const tour = await saveTour(phone);

  const pointsOnMotorway = decodePolyline(tour.routePolyline).filter((point) =>
    motorwayPoints.some((motorwayPoint) => calculateDistanceMeters(point, motorwayPoint) < 1),
  );
  expect(motorwayPoints).not.toEqual([]);
  expect(pointsOnMotorway).toEqual([]);
});

test("acceptance check 3: saving is blocked when only a motorway leads there", async ({
  createRider,
  openPhone,
}) => {
  const phone = await openPhone(await createRider("Marta"), "/tours/new");

  await addPlaces(phone, "Gelida", "Àrea de servei");

  await expect(phone.getText("There’s no way there without a highway.")).toBeVisible();
  await expect(phone.getButton("Next: details")).toBeDisabled();
});

test("dragging a waypoint reorders the tour", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const tour = await createTour(marta, { waypoints: [GAVA, BEGUES, VALLIRANA] });
  const phone = await openPhone(marta, `/tours/${tour.id}/edit`);
  await expect(phone.getText("No highways")).toBeVisible();

  await getDragHandles(phone).last().dragTo(getDragHandles(phone).first(), { steps: 30 });
  await expect(phone.getButton("A Vallirana Start")).toBeVisible();

  const { waypoints } = await saveTour(phone);
  expect(waypoints.map((waypoint) => waypoint.name)).toEqual(["Vallirana", "Gavà", "Begues"]);
});

test("a tour planned from a looping course follows it and counts as a use", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const course = await createLoopCourse(marta);
  const phone = await openPhone(marta, `/tours/new?courseId=${course.id}`);

  const tour = await saveTour(phone);

  expect(tour.distanceM / course.distanceM).toBeCloseTo(1, 1);
  expect((await marta.callApi("GET", `/courses/${course.id}`)).useCount).toBe(1);
});
