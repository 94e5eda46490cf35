import { AppState } from "react-native";

import { createTestDevice } from "../testing/testDevice";

async function activateApp() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
  await jest.advanceTimersByTimeAsync(0);
}

it("reads the permissions again when the app becomes active", async () => {
  const { adapters, launchApp } = createTestDevice();
  const { permissions } = await launchApp();
  adapters.permissions.statuses.location = "denied";

  await activateApp();

  expect(permissions.isGranted("location")).toBe(false);
});

it("restores a session that was unreadable at launch when the app becomes active", async () => {
  const { adapters, launchApp, openAccount } = createTestDevice();
  await openAccount();
  jest.spyOn(adapters.secretStorage, "getItem").mockRejectedValueOnce(new Error("locked"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { session } = await launchApp();

  await activateApp();

  expect(session.store.getState().status).toBe("signedIn");
});
