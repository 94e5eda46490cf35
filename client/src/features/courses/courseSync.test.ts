import { buildCourse } from "../../testing/courseFactories";
import { buildErrorBody, buildPage } from "../../testing/factories";
import { listRequestBodies } from "../../testing/fakeApi";
import { createTestDevice } from "../../testing/testDevice";
import { getCourseSync } from "./courseSync";
import { getLocalCourses } from "./localCourses";

const RECORDING = { id: "ordal", name: "Ordal pass", startedAt: "2027-01-02T09:00:00Z" };
const FIVE_MINUTES_MS = 300_000;

let device: ReturnType<typeof createTestDevice>;

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation();
  device = createTestDevice();
  device.api.onGet("/courses/mine").reply(200, buildPage([buildCourse()]));
});

afterEach(() => jest.restoreAllMocks());

function buildPoints(pointCount: number) {
  return Array.from({ length: pointCount }, (_, ts) => ({
    lat: 41,
    lon: 2,
    ts,
    alt: null,
    segmentIndex: 0,
  }));
}

async function startSyncWithCourse(points = buildPoints(2)) {
  const account = await device.openAccount();
  const localCourses = getLocalCourses(account);
  await device.adapters.createTrackStorage("marta").appendPoints("ordal", points);
  await localCourses.addCourse(RECORDING);
  const sync = getCourseSync(account);
  sync.start();
  await jest.advanceTimersByTimeAsync(0);
  return { account, sync, localCourses, getSyncState: () => localCourses.courses[0]?.syncState };
}

async function restoreCoursesAfterRelaunch() {
  const localCourses = getLocalCourses(await device.openAccount());
  await localCourses.restoreCourses();
  return localCourses.courses;
}

function answerUploadAfterOneSecond() {
  device.api.onPost("/courses").withDelayInMs(1000).reply(201, buildCourse());
}

it("keeps a course local while offline", async () => {
  device.adapters.network.setAvailable(false);

  const { getSyncState } = await startSyncWithCourse();
  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

  expect(getSyncState()).toBe("local");
  expect(device.api.history.post).toEqual([]);
});

it("uploads the course when the connection returns", async () => {
  device.adapters.network.setAvailable(false);
  answerUploadAfterOneSecond();
  await startSyncWithCourse();

  device.adapters.network.setAvailable(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestBodies(device.api, "post", "/courses")).toEqual([
    { ...RECORDING, points: buildPoints(2) },
  ]);
});

it("is uploading until the server answers", async () => {
  answerUploadAfterOneSecond();

  expect((await startSyncWithCourse()).getSyncState()).toBe("uploading");
});

it("deletes the local points after the upload", async () => {
  device.api.onPost("/courses").reply(201, buildCourse());

  await startSyncWithCourse();

  expect(device.adapters.createTrackStorage("marta").tracks.size).toBe(0);
});

it("keeps a synced course listed while the server's list cannot be fetched", async () => {
  device.api.onPost("/courses").reply(201, buildCourse());
  device.api.onGet("/courses/mine").reply(503);

  expect((await startSyncWithCourse()).getSyncState()).toBe("synced");
});

it("fails after 3 attempts", async () => {
  device.api.onPost("/courses").reply(500);

  const { getSyncState } = await startSyncWithCourse();
  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

  expect(getSyncState()).toBe("failed");
  expect(device.api.history.post).toHaveLength(3);
});

it("counts a timeout when the server is reachable", async () => {
  device.api.onPost("/courses").timeout();
  device.api.onGet("/health").reply(200);

  const { localCourses } = await startSyncWithCourse();

  expect(localCourses.courses).toMatchObject([{ failedAttemptCount: 1 }]);
});

it("does not count an attempt made without connectivity", async () => {
  device.api.onPost("/courses").networkError();
  device.api.onGet("/health").networkError();

  const { localCourses } = await startSyncWithCourse();

  expect(localCourses.courses).toMatchObject([{ syncState: "local", failedAttemptCount: 0 }]);
});

it("uploads a failed course again on a manual retry", async () => {
  device.api.onPost("/courses").reply(500);
  const { sync, getSyncState } = await startSyncWithCourse();
  await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);
  answerUploadAfterOneSecond();

  sync.retryUpload("ordal");
  await jest.advanceTimersByTimeAsync(0);

  expect(getSyncState()).toBe("uploading");
});

it("gives a 12-hour ride more than 7 minutes to upload", async () => {
  answerUploadAfterOneSecond();

  await startSyncWithCourse(buildPoints(43_200));

  expect(device.api.history.post[0]?.timeout).toBe(462_000);
});

it("keeps an unsynced course after a 401", async () => {
  device.api.onPost("/courses").reply(401, buildErrorBody("unauthenticated"));

  await startSyncWithCourse();

  expect(await restoreCoursesAfterRelaunch()).toMatchObject([
    { syncState: "local", failedAttemptCount: 0 },
  ]);
});

it("makes a course local again when the app is killed during its upload", async () => {
  answerUploadAfterOneSecond();

  await startSyncWithCourse();

  expect(await restoreCoursesAfterRelaunch()).toMatchObject([{ syncState: "local" }]);
});

it("uploads a course whose list could not be read at launch", async () => {
  device.adapters.network.setAvailable(false);
  const { account: previousAccount } = await startSyncWithCourse();
  await previousAccount.close("signedOut");
  const account = await device.openAccount();
  jest.spyOn(account.storage, "getItem").mockRejectedValueOnce(new Error("I/O error"));
  getCourseSync(account).start();
  answerUploadAfterOneSecond();

  device.adapters.network.setAvailable(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listRequestBodies(device.api, "post", "/courses")).toMatchObject([{ id: "ordal" }]);
});

it("deletes the server's copy of a course that was deleted during its upload", async () => {
  answerUploadAfterOneSecond();
  device.api.onDelete().reply(204);
  const { sync } = await startSyncWithCourse();

  await sync.deleteLocalCourse("ordal");
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.api.history.delete).toMatchObject([{ url: "/courses/ordal" }]);
});

describe("a course that is deleted offline after its upload lost the response", () => {
  async function deleteCourseOffline() {
    device.api.onPost("/courses").timeout();
    device.api.onGet("/health").reply(200);
    device.api.onDelete().reply(204);
    const { account, sync } = await startSyncWithCourse();
    device.adapters.network.setAvailable(false);
    await sync.deleteLocalCourse("ordal");
    await jest.advanceTimersByTimeAsync(0);
    return account;
  }

  it("is deleted from the server once, when the connection returns", async () => {
    await deleteCourseOffline();

    device.adapters.network.setAvailable(true);
    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

    expect(device.api.history.delete).toMatchObject([{ url: "/courses/ordal" }]);
  });

  it("is deleted from the server in the account's next session", async () => {
    await (await deleteCourseOffline()).close("signedOut");
    device.adapters.network.setAvailable(true);

    getCourseSync(await device.openAccount()).start();
    await jest.advanceTimersByTimeAsync(0);

    expect(device.api.history.delete).toMatchObject([{ url: "/courses/ordal" }]);
  });
});
