import type { CoursePoint, CourseSummary } from "../../client/src/api/generated";
import { MAX_POINT_COUNT } from "../../client/src/features/recording/core/recording";
import {
  buildRideFixes,
  createCourse,
  recordRide,
  saveRecording,
  swipeCourseLeft,
} from "../support/courses";
import { test } from "../support/fixtures";

const LONG_NAME = "Over the Ordal, round the vineyards and home along the coast";

function replayAsFixes(points: CoursePoint[]) {
  const timeShiftMs = Date.now() - Number(points.at(-1)?.ts);
  return points.map(({ lat, lon, ts, alt }) => ({
    lat,
    lon,
    ts: Number(ts) + timeShiftMs,
    altitudeM: alt,
  }));
}

test("recording and sharing", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const marta = await createRider("Marta");
  const popularCourses: CourseSummary[] = await marta.callApi("GET", "/courses/popular");
  const otherCourse = popularCourses.find((course) => course.ownerId !== marta.id)!;
  const ownCourse = popularCourses.find((course) => course.ownerId === marta.id)!;
  const { points } = await marta.callApi("GET", `/courses/${ownCourse.id}`);

  const phone = await openPhone(marta, "/record", {
    position: { lat: points[0].lat, lon: points[0].lon },
  });
  await phone.getText("GPS good").waitFor();
  await phone.captureScreen("record-idle");

  await phone.updateDevice({ position: null, isOffline: true });
  await recordRide(phone, replayAsFixes(points));
  await phone.captureScreen("record-offline");
  await phone.getButton("Pause").click();
  await phone.captureScreen("record-paused");

  await phone.updateDevice({ isOffline: false });
  await phone.selectTab("Home");
  await phone.selectTab("Popular Courses");
  await phone.getText(otherCourse.name).waitFor();
  await phone.captureScreen("popular-courses-while-recording");
  await phone.getText(otherCourse.name).click();
  await phone.getText("Shared by").waitFor();
  await phone.captureScreen("course-of-another-rider");
  await phone.getButton("Back").click();

  await phone.selectTab("Record");
  await phone.getButton("Stop").click();
  await phone.captureScreen("record-save");
  await phone.getButton("Keep recording").click();
  await phone.updateDevice({ isOffline: true });
  await saveRecording(phone, LONG_NAME);
  await phone.captureScreen("course-local");

  await phone.updateDevice({ isOffline: false });
  await phone.getText("Synced").waitFor();
  await phone.getButton("Back").click();
  await phone.getButton("My Records").click();
  await phone.captureScreen("my-records");
  await phone.getText("The long way home").click();
  await phone.getText("Share with all riders").waitFor();
  await phone.captureScreen("course");
});

test("renaming and deleting a course", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  await createCourse(marta, LONG_NAME);
  const phone = await openPhone(marta, "/my-records");
  await phone.getText(LONG_NAME).click();
  await phone.getButton("More actions").click();
  await phone.getButton("Rename").click();
  await phone.captureScreen("course-rename");
  await phone.getButton("Close").click();

  await phone.getButton("More actions").click();
  await phone.getButton("Delete").click();
  await phone.captureScreen("course-delete");
  await phone.getButton("Cancel").click();

  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("course-offline");
  await phone.getButton("Back").click();
  await swipeCourseLeft(phone, LONG_NAME);
  await phone.captureScreen("my-records-offline-swiped");
});

test("recording without a ride", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/my-records", {
    permissions: { location: "denied" },
  });
  await phone.getText("No rides recorded yet").waitFor();
  await phone.captureScreen("my-records-empty");

  await phone.getButton("Record a ride").click();
  await phone.getButton("Open settings").waitFor();
  await phone.captureScreen("record-location-denied");

  await phone.updateDevice({ permissions: {} });
  await phone.page.reload();
  await recordRide(phone, buildRideFixes(50));
  await phone.getButton("Stop").click();
  await phone.captureScreen("record-too-short");

  await phone.getButton("Keep recording").click();
  await phone.emitFixes(buildRideFixes(0).map((fix) => ({ ...fix, accuracyM: 2000 })));
  await phone.captureScreen("record-approximate");
});

test("recording at the point limit", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/record");
  const rideFixes = buildRideFixes(18_000);
  const { lat, lon, ts } = rideFixes.at(-1)!;
  const parkedFixes = Array.from({ length: MAX_POINT_COUNT }, (_, index) => ({
    lat,
    lon,
    ts: ts + index * 5000,
  }));
  await recordRide(phone, [...rideFixes, ...parkedFixes]);
  await phone.getText("This recording is full").waitFor();
  await phone.captureScreen("record-point-limit");
});

test("recording without free storage", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/record");
  phone.console.allowMessage(/writeChanges failed/);
  await phone.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The storage quota is exceeded", "QuotaExceededError");
    };
  });
  await recordRide(phone, buildRideFixes(18_000));
  await phone.getText("Can’t save to this phone").waitFor();
  await phone.captureScreen("record-storage-full");
});

test("failed upload and import", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/record");
  phone.console.allowMessage(/uploadCourse failed/);
  await phone.page.route(/\/courses\?/, (route) => route.fulfill({ status: 503 }));
  await recordRide(phone, buildRideFixes(18_000));
  await saveRecording(phone, LONG_NAME);
  await phone.captureScreen("course-uploading");
  await phone.getButton("Retry upload").waitFor({ timeout: 60_000 });
  await phone.captureScreen("course-upload-failed");

  await phone.getButton("Back").click();
  await phone.getButton("My Records").click();
  const fileChooser = phone.page.waitForEvent("filechooser");
  await phone.getButton("Import GPX").click();
  await (
    await fileChooser
  ).setFiles({ name: "ride.kml", mimeType: "text/xml", buffer: Buffer.from("<kml/>") });
  await phone.getText("not a GPX file").waitFor();
  await phone.captureScreen("my-records-failures");
});

test("course that does not load", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), `/courses/${crypto.randomUUID()}`);
  await phone.getText("This course isn’t available").waitFor();
  await phone.captureScreen("course-unavailable");

  await phone.page.route(/includePoints/, () => {});
  await phone.page.reload();
  await phone.getButton("Back").waitFor();
  await phone.captureScreen("course-loading");
  await phone.getButton("Retry").waitFor();
  await phone.captureScreen("course-error");
});
