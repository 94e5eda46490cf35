import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createWakeLock } from "./wakeLock";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

/** As on Android, the window's flag changes only with the first tag and with the last one. */
function mockKeepAwake() {
  const activeTags = new Set<string | undefined>();
  const activityWindow = { keepsScreenOn: false };
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    if (activeTags.size === 0) activityWindow.keepsScreenOn = true;
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    activeTags.delete(tag);
    if (activeTags.size === 0) activityWindow.keepsScreenOn = false;
  });
  return activityWindow;
}

it("lets the screen sleep when the only lock is released", () => {
  const activityWindow = mockKeepAwake();
  const releaseLock = createWakeLock().acquireLock();

  releaseLock();

  expect(activityWindow.keepsScreenOn).toBe(false);
});

it("keeps the screen on when one of two locks is released", () => {
  const activityWindow = mockKeepAwake();
  const wakeLock = createWakeLock();
  const releaseFirstLock = wakeLock.acquireLock();
  wakeLock.acquireLock();

  releaseFirstLock();

  expect(activityWindow.keepsScreenOn).toBe(true);
});

it("keeps the screen on again after the app was swiped away with a lock held", async () => {
  const activityWindow = mockKeepAwake();
  const wakeLock = createWakeLock();
  const releaseLock = wakeLock.acquireLock();
  activityWindow.keepsScreenOn = false;
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error("MissingActivity"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  releaseLock();
  await jest.advanceTimersByTimeAsync(0);

  wakeLock.acquireLock();

  expect(activityWindow.keepsScreenOn).toBe(true);
});
