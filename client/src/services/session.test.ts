import { getErrorCode } from "../api/errors";
import { getCurrentUser } from "../api/generated";
import { buildCurrentUser, buildErrorBody } from "../testing/factories";
import { createTestDevice } from "../testing/testDevice";
import type { Account } from "./account";

const UNSYNCED_DATA_KEY = "accounts/marta/unsynced";

async function launchSignedIn() {
  const device = createTestDevice();
  const { session } = await device.launchApp();
  await session.signIn({ token: "first", user: buildCurrentUser() });
  await device.adapters.deviceStorage.setItem(UNSYNCED_DATA_KEY, "ride");
  return { ...device, session };
}

it("sends the token from secure storage after a restart", async () => {
  const { api, launchApp } = await launchSignedIn();
  api.onGet("/users/me").reply(200);
  await launchApp();

  await getCurrentUser();

  expect(api.history.get).toMatchObject([{ headers: { Authorization: "Bearer first" } }]);
});

it("gives a request 10 s to complete", async () => {
  const { api } = await launchSignedIn();
  api.onGet("/users/me").reply(200);

  await getCurrentUser();

  expect(api.history.get).toMatchObject([{ timeout: 10_000 }]);
});

it("does not treat unreadable secure storage as a sign-out", async () => {
  const { adapters, launchApp } = await launchSignedIn();
  jest.spyOn(adapters.secretStorage, "getItem").mockRejectedValueOnce(new Error("locked"));
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});

  const { session } = await launchApp();

  expect(session.store.getState().status).toBe("unreadable");
});

it("signs out on a 401", async () => {
  const { api, session } = await launchSignedIn();
  api.onGet("/users/me").reply(401, buildErrorBody("unauthenticated"));

  await getCurrentUser().catch(getErrorCode);

  expect(session.store.getState().status).toBe("signedOut");
});

it("ignores a 401 for an earlier session's token", async () => {
  const { api, session } = await launchSignedIn();
  api.onGet("/users/me").reply(401, buildErrorBody("unauthenticated"));

  await getCurrentUser({ auth: "earlier" }).catch(getErrorCode);

  expect(session.store.getState().status).toBe("signedIn");
});

it.each([
  ["signedOut", "ride"],
  ["expired", "ride"],
  ["deleted", null],
] as const)("after a session ends as %s, unsynced data is %s", async (reason, expectedValue) => {
  const { adapters, session } = await launchSignedIn();

  await session.endSession(reason);

  expect(await adapters.deviceStorage.getItem(UNSYNCED_DATA_KEY)).toBe(expectedValue);
});

it("erases device data when the session expires after a deletion whose response was lost", async () => {
  const { api, adapters, session } = await launchSignedIn();
  api.onDelete("/users/me").networkError();
  await session.deleteAccount().catch(getErrorCode);

  await session.endSession("expired");

  expect(await adapters.deviceStorage.getItem(UNSYNCED_DATA_KEY)).toBeNull();
});

it("revokes the token of an offline sign-out when the connection returns", async () => {
  const { api, adapters, session } = await launchSignedIn();
  adapters.network.setAvailable(false);
  api.onDelete("/auth/sessions/current").networkErrorOnce();
  await session.endSession("signedOut");
  await jest.advanceTimersByTimeAsync(0);
  api.resetHistory();

  adapters.network.setAvailable(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(api.history.delete).toMatchObject([{ headers: { Authorization: "Bearer first" } }]);
});

it("revokes the token at the next launch when the app is killed during sign-out", async () => {
  const { api, launchApp } = createTestDevice();
  const { session } = await launchApp(async (account) => {
    account.onClose(() => new Promise(() => {}));
  });
  await session.signIn({ token: "first", user: buildCurrentUser() });
  void session.endSession("signedOut");

  await launchApp();

  expect(api.history.delete).toMatchObject([{ headers: { Authorization: "Bearer first" } }]);
});

describe("a second account on the same phone", () => {
  async function switchAccount() {
    const accounts: Account[] = [];
    const { session } = await createTestDevice().launchApp(async (account) => {
      accounts.push(account);
    });
    await session.signIn({ token: "first", user: buildCurrentUser() });
    accounts[0].queryClient.setQueryData(["tour"], "Garraf bends");
    await accounts[0].storage.setItem("unsynced", "ride");
    await session.endSession("signedOut");
    await session.signIn({ token: "second", user: buildCurrentUser({ id: "jordi" }) });
    return accounts[1];
  }

  it("starts with an empty query cache", async () => {
    const { queryClient } = await switchAccount();

    expect(queryClient.getQueriesData({})).toEqual([]);
  });

  it("cannot read the first account's unsynced data", async () => {
    const { storage } = await switchAccount();

    expect(await storage.getItem("unsynced")).toBeNull();
  });
});
