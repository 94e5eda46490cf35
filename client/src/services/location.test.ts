import { buildFix } from "../testing/factories";
import { createTestDevice } from "../testing/testDevice";

it("tracks in the background while any subscriber needs it", async () => {
  const { adapters, launchApp } = createTestDevice();
  const { location } = await launchApp();
  location.subscribe("foreground", jest.fn());
  location.subscribe("background", jest.fn());
  const unsubscribe = location.subscribe("background", jest.fn());

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(adapters.location.mode).toBe("background");
});

it("stops a task that survived the process when nothing subscribes", async () => {
  const { adapters, launchApp } = createTestDevice();
  adapters.location.mode = "background";

  await launchApp();

  expect(adapters.location.mode).toBe("off");
});

it.each([
  ["granted", "background"],
  ["denied", "off"],
] as const)("after the permission is %s, the mode is %s", async (dialogAnswer, expectedMode) => {
  const { adapters, launchApp } = createTestDevice();
  adapters.permissions.statuses.location = "undetermined";
  adapters.permissions.dialogAnswer = dialogAnswer;
  const { location, permissions } = await launchApp();
  location.subscribe("background", jest.fn());

  await permissions.requestPermission("location");
  await jest.advanceTimersByTimeAsync(0);

  expect(adapters.location.mode).toBe(expectedMode);
});

it("delivers a batch in timestamp order", async () => {
  const { adapters, launchApp } = createTestDevice();
  const listener = jest.fn();
  (await launchApp()).location.subscribe("background", listener);
  await jest.advanceTimersByTimeAsync(0);

  adapters.location.emitFixes([1, 3, 2].map((ts) => buildFix({ ts })));

  expect(listener.mock.lastCall[0]).toMatchObject([{ ts: 1 }, { ts: 2 }, { ts: 3 }]);
});
