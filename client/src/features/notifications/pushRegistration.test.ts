import { createTestDevice } from "../../testing/testDevice";
import { startPushRegistration } from "./pushRegistration";

function createPushDevice() {
  const { api, adapters, openAccount } = createTestDevice();
  api.onPut("/auth/sessions/current/push-token").reply(204);

  async function startRegistration() {
    const account = await openAccount();
    startPushRegistration(account);
    await jest.advanceTimersByTimeAsync(0);
    return account;
  }

  async function listSentTokens() {
    await jest.advanceTimersByTimeAsync(0);
    return api.history.put.map((request) => JSON.parse(request.data).token);
  }

  return { adapters, startRegistration, listSentTokens };
}

it("registers the device’s token once", async () => {
  const { startRegistration, listSentTokens } = createPushDevice();

  await startRegistration();

  expect(await listSentTokens()).toEqual(["device-token"]);
});

it("registers a token that the provider replaced", async () => {
  const { adapters, startRegistration, listSentTokens } = createPushDevice();
  await startRegistration();

  adapters.pushNotifications.emitToken("new-token");

  expect(await listSentTokens()).toEqual(["device-token", "new-token"]);
});

it("registers only after the rider grants the permission", async () => {
  const { adapters, startRegistration, listSentTokens } = createPushDevice();
  adapters.permissions.statuses.notifications = "undetermined";
  const account = await startRegistration();
  expect(await listSentTokens()).toEqual([]);

  await account.device.permissions.requestPermission("notifications");

  expect(await listSentTokens()).toEqual(["device-token"]);
});

it("registers when the connection returns after an offline launch", async () => {
  const { adapters, startRegistration, listSentTokens } = createPushDevice();
  adapters.network.isAvailable = false;
  await startRegistration();
  expect(await listSentTokens()).toEqual([]);

  adapters.network.setAvailable(true);

  expect(await listSentTokens()).toEqual(["device-token"]);
});

it("dismisses the account’s pushes on sign-out", async () => {
  const { adapters, startRegistration } = createPushDevice();
  adapters.pushNotifications.displayedPushes = [{ type: "chat", targetId: "garraf" }];
  const account = await startRegistration();

  await account.close("signedOut");

  expect(adapters.pushNotifications.displayedPushes).toEqual([]);
});
