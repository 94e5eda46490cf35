import type { LocationFix } from "../../ports/LocationProvider";
import { buildRideFix, buildRideFixes } from "../../testing/courseFactories";
import { buildCurrentUser } from "../../testing/factories";
import { createTestDevice } from "../../testing/testDevice";
import { getLocalCourses } from "../courses/localCourses";
import { getRecorder, startRecorder } from "./accountRecorder";

let device: ReturnType<typeof createTestDevice>;

beforeEach(() => {
  device = createTestDevice();
  device.adapters.network.setAvailable(false);
});

afterEach(() => jest.restoreAllMocks());

/** Starts a process. Calling it again stands in for a launch after the app was killed. */
async function launchApp(user = buildCurrentUser()) {
  const account = await device.openAccount(user);
  await startRecorder(account);
  const recorder = getRecorder(account);
  return {
    account,
    recorder,
    getRecording: () => recorder.store.getState().recording,
    getCourses: () => getLocalCourses(account).courses,
  };
}

async function emitFixes(fixes: LocationFix[]) {
  await jest.advanceTimersByTimeAsync(0);
  device.adapters.location.emitFixes(fixes);
  await jest.advanceTimersByTimeAsync(0);
}

async function recordFixes(fixes: LocationFix[]) {
  const app = await launchApp();
  await app.recorder.startRecording();
  await emitFixes(fixes);
  return app;
}

function getTrackStorage() {
  return device.adapters.createTrackStorage("marta");
}

function fillDisk() {
  jest.spyOn(console, "warn").mockImplementation();
  getTrackStorage().isFull = true;
}

it("tracks in the background while recording", async () => {
  await recordFixes([]);

  expect(device.adapters.location.mode).toBe("background");
});

it("stops tracking while paused", async () => {
  const { recorder } = await recordFixes([]);

  recorder.pauseRecording();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.adapters.location.mode).toBe("off");
});

it("records a batch with timestamps 1, 3, 2, 3, 4 as 1, 2, 3, 4", async () => {
  await recordFixes([1, 3, 2, 3, 4].map((timeS) => buildRideFix(timeS * 30, timeS)));

  const [points] = getTrackStorage().tracks.values();
  expect(points?.map(({ ts }) => ts)).toEqual([1000, 2000, 3000, 4000]);
});

describe("1 km, pause, 5 km, resume, 1 km", () => {
  async function recordRideWithPause() {
    const app = await recordFixes(buildRideFixes(1000));
    app.recorder.pauseRecording();
    await emitFixes(buildRideFixes(5000, { fromM: 1000 }));
    app.recorder.resumeRecording();
    await emitFixes(buildRideFixes(1000, { fromM: 6000 }));
    await app.recorder.saveRecording("Ordal pass");
    return app.getCourses()[0];
  }

  it("measures 2 km", async () => {
    expect((await recordRideWithPause())?.distanceM).toBe(2000);
  });

  it("draws no line across the gap", async () => {
    expect((await recordRideWithPause())?.thumbnailPolylines).toHaveLength(2);
  });
});

describe("after the app is killed", () => {
  it("continues the recording", async () => {
    await recordFixes(buildRideFixes(1000));

    const { getRecording } = await launchApp();
    await emitFixes(buildRideFixes(500, { fromM: 1500 }));

    expect(getRecording()?.totals.distanceM).toBeCloseTo(2000, 0);
  });

  it("restores a running recording with the same points", async () => {
    const { header, totals } = (await recordFixes(buildRideFixes(1000))).getRecording()!;

    const { getRecording } = await launchApp();

    expect(getRecording()).toMatchObject({ header, totals });
  });

  it("restores a paused recording with the same points", async () => {
    const app = await recordFixes(buildRideFixes(1000));
    app.recorder.pauseRecording();

    const { getRecording } = await launchApp();

    expect(getRecording()).toEqual(app.getRecording());
  });

  it("does not join the segments when it had resumed without a fix", async () => {
    const { recorder } = await recordFixes(buildRideFixes(1000));
    recorder.pauseRecording();
    recorder.resumeRecording();

    const { getRecording } = await launchApp();
    await emitFixes(buildRideFixes(1000, { fromM: 6000 }));

    expect(getRecording()?.totals.distanceM).toBeCloseTo(2000, 0);
  });

  it("keeps a saved course", async () => {
    const { recorder } = await recordFixes(buildRideFixes(1000));
    await recorder.saveRecording("Ordal pass");

    const { getCourses } = await launchApp();

    expect(getCourses()).toMatchObject([
      { name: "Ordal pass", distanceM: 1000, syncState: "local" },
    ]);
  });

  it("does not continue a recording whose course was already saved", async () => {
    const { recorder } = await recordFixes(buildRideFixes(1000));
    jest.spyOn(device.adapters.deviceStorage, "removeItem").mockResolvedValueOnce(undefined);
    await recorder.saveRecording("Ordal pass");

    expect((await launchApp()).getRecording()).toBeNull();
  });
});

describe("after a launch that could not read the storage", () => {
  async function launchAppWithUnreadableKey(keySuffix: string) {
    jest.spyOn(console, "warn").mockImplementation();
    const { deviceStorage } = device.adapters;
    const getItem = jest.spyOn(deviceStorage, "getItem").mockImplementation(async (key) => {
      if (key.endsWith(keySuffix)) throw new Error("disk I/O error");
      return deviceStorage.items.get(key) ?? null;
    });
    const app = await launchApp();
    getItem.mockRestore();
    return app;
  }

  it("continues the interrupted recording on Start", async () => {
    await recordFixes(buildRideFixes(1000));
    const { recorder, getRecording } = await launchAppWithUnreadableKey("recording/v1");

    await recorder.startRecording();

    expect(getRecording()?.totals.distanceM).toBeCloseTo(1000, 0);
  });

  it("keeps an unsynced course when another course is deleted", async () => {
    const { recorder } = await recordFixes(buildRideFixes(1000));
    await recorder.saveRecording("Ordal pass");
    const { account } = await launchAppWithUnreadableKey("localCourses/v1");

    await getLocalCourses(account).removeCourse("garraf");

    expect((await launchApp()).getCourses()).toMatchObject([{ name: "Ordal pass" }]);
  });
});

it("saves one course when saving is requested twice", async () => {
  const { recorder, getCourses } = await recordFixes(buildRideFixes(1000));

  await Promise.all([recorder.saveRecording("Ordal pass"), recorder.saveRecording("Ordal pass")]);

  expect(getCourses()).toHaveLength(1);
});

it("leaves no points after discarding", async () => {
  const { recorder } = await recordFixes(buildRideFixes(1000));

  recorder.discardRecording();
  await jest.advanceTimersByTimeAsync(0);

  expect(getTrackStorage().tracks.size).toBe(0);
});

describe("with a full disk", () => {
  it("reports the error", async () => {
    fillDisk();

    const { recorder } = await recordFixes(buildRideFixes(1000));

    expect(recorder.store.getState().hasStorageError).toBe(true);
  });

  it("does not continue a discarded recording at the next launch", async () => {
    fillDisk();
    const { recorder } = await recordFixes(buildRideFixes(1000));

    recorder.discardRecording();

    expect((await launchApp()).getRecording()).toBeNull();
  });

  it("saves the whole ride once there is space again", async () => {
    fillDisk();
    const { recorder, getCourses } = await recordFixes(buildRideFixes(1000));
    await expect(recorder.saveRecording("Ordal pass")).rejects.toThrow("disk is full");

    getTrackStorage().isFull = false;
    await recorder.saveRecording("Ordal pass");

    expect(getCourses()).toMatchObject([{ distanceM: 1000 }]);
  });
});

describe("when the session ends", () => {
  it("keeps the recording, paused, after a 401", async () => {
    const { account } = await recordFixes(buildRideFixes(1000));

    await account.close("expired");

    expect((await launchApp()).getRecording()).toMatchObject({
      header: { isPaused: true },
      totals: { durationS: 100 },
    });
  });

  it("hides the recording from another account", async () => {
    const { account } = await recordFixes(buildRideFixes(1000));

    await account.close("signedOut");

    expect((await launchApp(buildCurrentUser({ id: "jordi" }))).getRecording()).toBeNull();
  });

  it("stops tracking for a deleted account", async () => {
    const { account } = await recordFixes(buildRideFixes(1000));

    await account.close("deleted");
    await jest.advanceTimersByTimeAsync(0);

    expect(device.adapters.location.mode).toBe("off");
  });
});

it("pauses at the server's limit of 200,000 points", async () => {
  const fix = buildRideFix(0, 0);
  const fixes = Array.from({ length: 200_010 }, (_, index) => ({ ...fix, ts: index * 5000 }));

  const { getRecording } = await recordFixes(fixes);

  expect(getRecording()).toMatchObject({
    header: { isPaused: true },
    totals: { pointCount: 200_000 },
  });
});
