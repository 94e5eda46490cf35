import { buildMessage, buildMessageItem } from "../../testing/chatFactories";
import { buildCurrentUser, buildErrorBody, buildFix } from "../../testing/factories";
import { createTestDevice } from "../../testing/testDevice";
import { getOutbox, startOutbox } from "./accountOutbox";

const MESSAGES_PATH = "/tours/tour/messages";

type Reply = [status: number, body: unknown];

/** The server gives `firstReplies` in turn, and accepts every later request. */
function createPhone(firstReplies: Reply[] = []) {
  const { api, adapters, openAccount } = createTestDevice();
  api.onPost(MESSAGES_PATH).reply(() => firstReplies.shift() ?? [200, buildMessage("Stored")]);

  async function openOutbox(userId = "marta") {
    const account = await openAccount(buildCurrentUser({ id: userId }));
    await startOutbox(account);
    await jest.advanceTimersByTimeAsync(0);
    const outbox = getOutbox(account);

    async function enqueueMessages(...texts: string[]) {
      for (const text of texts) outbox.enqueueItem(buildMessageItem(text));
      await jest.advanceTimersByTimeAsync(0);
    }
    return { account, outbox, enqueueMessages };
  }

  const getPostedIds = () => api.history.post.map((request) => JSON.parse(request.data).clientId);
  return { adapters, openAccount, openOutbox, getPostedIds };
}

async function createPhoneWithUnsentMessage() {
  const phone = createPhone();
  const { account, enqueueMessages } = await phone.openOutbox();
  phone.adapters.network.setAvailable(false);
  await enqueueMessages("a");
  await account.close("signedOut");
  phone.adapters.network.setAvailable(true);
  return phone;
}

it("removes an item once the server has it", async () => {
  const { outbox, enqueueMessages } = await createPhone().openOutbox();

  await enqueueMessages("a");

  expect(outbox.store.getState().items).toEqual([]);
});

it("sends items queued offline once and in order on reconnect", async () => {
  const phone = createPhone();
  const { enqueueMessages } = await phone.openOutbox();
  phone.adapters.network.setAvailable(false);
  await enqueueMessages("a", "b", "c");
  expect(phone.getPostedIds()).toEqual([]);

  phone.adapters.network.setAvailable(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getPostedIds()).toEqual(["a", "b", "c"]);
});

it("sends a stored item in the account's next session", async () => {
  const phone = await createPhoneWithUnsentMessage();

  await phone.openOutbox("marta");

  expect(phone.getPostedIds()).toEqual(["a"]);
});

it("does not send a stored item in another account's session", async () => {
  const phone = await createPhoneWithUnsentMessage();

  await phone.openOutbox("jordi");

  expect(phone.getPostedIds()).toEqual([]);
});

it("does not overwrite a stored item that could not be read at launch", async () => {
  const phone = await createPhoneWithUnsentMessage();
  phone.adapters.network.setAvailable(false);
  const account = await phone.openAccount();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest.spyOn(phone.adapters.deviceStorage, "getItem").mockRejectedValueOnce(new Error("I/O error"));
  await startOutbox(account);

  getOutbox(account).enqueueItem(buildMessageItem("b"));

  const { outbox } = await phone.openOutbox();
  expect(outbox.store.getState().items).toMatchObject([{ id: "a" }, { id: "b" }]);
});

it("keeps an item whose request ended the session", async () => {
  const phone = createPhone([[401, buildErrorBody("unauthenticated")]]);
  await (await phone.openOutbox()).enqueueMessages("a");

  await phone.openOutbox();

  expect(phone.getPostedIds()).toEqual(["a", "a"]);
});

it.each<Reply>([
  [429, buildErrorBody("rate_limit_exceeded")],
  [502, "Bad Gateway"],
  [503, buildErrorBody("service_unavailable")],
])("repeats an item after a %i before it sends the next", async (...reply) => {
  const phone = createPhone([reply]);
  await (await phone.openOutbox()).enqueueMessages("a", "b");

  await jest.advanceTimersByTimeAsync(1000);

  expect(phone.getPostedIds()).toEqual(["a", "a", "b"]);
});

it("retries on a location fix while timers are paused", async () => {
  const phone = createPhone([[503, buildErrorBody("service_unavailable")]]);
  const { account, enqueueMessages } = await phone.openOutbox();
  account.device.location.subscribe("background", () => {});
  await enqueueMessages("a");

  jest.setSystemTime(Date.now() + 1000);
  phone.adapters.location.emitFixes([buildFix()]);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.getPostedIds()).toEqual(["a", "a"]);
});

it.each<Reply>([
  [404, buildErrorBody("not_found")],
  [500, buildErrorBody("internal_error")],
])("continues with the next item after a %i", async (...reply) => {
  const phone = createPhone([reply]);
  await (await phone.openOutbox()).enqueueMessages("a", "b");

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.getPostedIds()).toEqual(["a", "b"]);
});

it("sends an item that could not be stored", async () => {
  const phone = createPhone();
  const { enqueueMessages } = await phone.openOutbox();
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  jest.spyOn(phone.adapters.deviceStorage, "setItem").mockRejectedValueOnce(new Error("disk full"));

  await enqueueMessages("a");

  expect(phone.getPostedIds()).toEqual(["a"]);
});
