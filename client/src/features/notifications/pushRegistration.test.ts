import { createTestDevice } from "../../testing/testDevice";
import { startPushRegistration } from "./pushRegistration";

const PUSH_TOKEN_PATH = "/auth/sessions/current/push-token";

function createPushDevice() {
  const { api, adapters, openAccount } = createTestDevice();
  api.onPut(PUSH_TOKEN_PATH).reply(204);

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

  return { api, adapters, startRegistration, listSentTokens };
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

it("does not register without the permission", async () => {
  const { adapters, startRegistration, listSentTokens } = createPushDevice();
  adapters.permissions.statuses.notifications = "undetermined";

  await startRegistration();

  expect(await listSentTokens()).toEqual([]);
});

it("registers when the rider grants the permission", async () => {
  const { adapters, startRegistration, listSentTokens } = createPushDevice();
  adapters.permissions.statuses.notifications = "undetermined";
  const account = await startRegistration();

  await account.device.permissions.requestPermission("notifications");

  expect(await listSentTokens()).toEqual(["device-token"]);
});

it("registers when the connection returns after an offline launch", async () => {
  const { api, adapters, startRegistration, listSentTokens } = createPushDevice();
  adapters.network.isAvailable = false;
  await startRegistration();
  api.resetHistory();

  adapters.network.setAvailable(true);

  expect(await listSentTokens()).toEqual(["device-token"]);
});

it("repeats a failed registration when the permissions are read again", async () => {
  const { api, startRegistration, listSentTokens } = createPushDevice();
  api.onPut(PUSH_TOKEN_PATH).reply(503);
  const account = await startRegistration();
  api.onPut(PUSH_TOKEN_PATH).reply(204);
  api.resetHistory();

  await account.device.permissions.refreshStatuses();

  expect(await listSentTokens()).toEqual(["device-token"]);
});

it.each([
  { status: 401, expectedCount: 0 },
  { status: 503, expectedCount: 0 },
  { status: 422, expectedCount: 1 },
])("logs $expectedCount warnings for a $status", async ({ status, expectedCount }) => {
  const { api, startRegistration } = createPushDevice();
  api.onPut(PUSH_TOKEN_PATH).reply(status);
  const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});

  await startRegistration();

  expect(warnSpy).toHaveBeenCalledTimes(expectedCount);
});

it("dismisses the account’s pushes on sign-out", async () => {
  const { adapters, startRegistration } = createPushDevice();
  adapters.pushNotifications.displayedPushes = [{ type: "chat", targetId: "garraf" }];
  const account = await startRegistration();

  await account.close("signedOut");

  expect(adapters.pushNotifications.displayedPushes).toEqual([]);
});
