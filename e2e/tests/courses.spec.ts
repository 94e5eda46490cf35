import {
  buildRideFixes,
  createCourse,
  recordRide,
  saveRecording,
  swipeCourseLeft,
} from "../support/courses";
import { expect, test } from "../support/fixtures";

// The server starts a worker process for its first upload.
const UPLOAD_TIMEOUT = { timeout: 60_000 };

test("acceptance check 8: a ride recorded offline is local, then synced", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const phone = await openPhone(marta, "/record", { isOffline: true });

  await recordRide(phone, buildRideFixes(1000));
  await saveRecording(phone, "Airplane mode");
  await expect(phone.getText(/^On this phone$/)).toBeVisible();
  await phone.updateDevice({ isOffline: false });

  await expect(phone.getText("Synced")).toBeVisible(UPLOAD_TIMEOUT);
  expect((await marta.callApi("GET", "/courses/mine")).items).toMatchObject([
    { name: "Airplane mode", distanceM: 1000, isPublic: false },
  ]);
});

test("acceptance check 9: stopping after 50 m offers Discard and saves nothing", async ({
  createRider,
  openPhone,
}) => {
  const phone = await openPhone(await createRider("Marta"), "/record");
  await recordRide(phone, buildRideFixes(50));

  await phone.getButton("Stop").click();
  await expect(phone.getText("Too short to save")).toBeVisible();
  await phone.getButton("Discard").click();

  await phone.getButton("My Records").click();
  await expect(phone.getText("No rides recorded yet")).toBeVisible();
});

test("acceptance check 10: another rider opens a course once it is public", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const path = `/courses/${(await createCourse(marta)).id}`;
  const martaPhone = await openPhone(marta, path);
  const jordiPhone = await openPhone(await createRider("Jordi"), path);
  await expect(jordiPhone.getText("This course isn’t available")).toBeVisible();

  await martaPhone.page.getByRole("switch", { name: "Share with all riders" }).click();
  await expect(martaPhone.getText(/^Public$/)).toBeVisible();

  await jordiPhone.page.reload();
  await expect(jordiPhone.getText("Shared by Marta")).toBeVisible();
});

test("acceptance check 12: with location denied, Record is disabled and the rest works", async ({
  createRider,
  openPhone,
}) => {
  const phone = await openPhone(await createRider("Marta"), "/record", {
    permissions: { location: "denied" },
  });

  await expect(phone.getButton("Start recording")).toBeDisabled();
  await expect(phone.getButton("Open settings")).toBeVisible();

  await phone.selectTab("Home");
  await expect(phone.getText("No tours yet — create one.")).toBeVisible();
});

test("a 12-hour ride of 43,200 points survives a restart, uploads and opens", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const phone = await openPhone(marta, "/record");
  await recordRide(phone, buildRideFixes(431_990));
  await phone.getButton("Pause").click();
  // The pause is stored after the points that precede it.
  await phone.page.waitForFunction(() =>
    Object.values(localStorage).join().includes('"isPaused":true'),
  );

  await phone.page.reload();
  await saveRecording(phone, "Twelve hours");

  await expect(phone.getText("Synced")).toBeVisible(UPLOAD_TIMEOUT);
  await expect(phone.page.getByLabel("Distance 432 km")).toBeVisible();
  const course = await marta.callApi("GET", new URL(phone.page.url()).pathname);
  expect(course.points.length).toBe(43_200);
});

test("an exported course imports again with the same distance", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  await createCourse(marta);
  const phone = await openPhone(marta, "/my-records");
  await phone.getText("Ordal pass").click();
  const download = phone.page.waitForEvent("download");
  await phone.getButton("Export GPX").click();
  const filePath = await (await download).path();
  await phone.page.goBack();

  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.getButton("Import GPX").click();
  await (await fileChooser).setFiles(filePath);

  await expect(phone.getButton("Plan tour from this course")).toBeVisible();
  expect((await marta.callApi("GET", "/courses/mine")).items).toMatchObject([
    { distanceM: 5000 },
    { distanceM: 5000 },
  ]);
});

test("swiping a course in My Records deletes it", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  await createCourse(marta);
  const phone = await openPhone(marta, "/my-records");

  await swipeCourseLeft(phone, "Ordal pass");
  await phone.getButton("Delete Ordal pass").click();
  await phone.getButton("Delete course").click();

  await expect(phone.getText("No rides recorded yet")).toBeVisible();
  expect((await marta.callApi("GET", "/courses/mine")).items).toEqual([]);
});
