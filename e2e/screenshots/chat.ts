import { postMessage, submitMessage } from "../support/chat";
import { test } from "../support/fixtures";
import { BEGUES, createTour } from "../support/tours";

const MESSAGES_URL_PATTERN = /\/tours\/[^/]+\/messages/;
const INTERNAL_ERROR_RESPONSE = { status: 500, json: { code: "internal_error", message: "" } };

test("chat during a ride", async ({ createRider, openPhone }) => {
  const [marta, jordi, neus, pau] = await Promise.all(
    ["Marta", "Jordi", "Neus", "Pau"].map(createRider),
  );
  const { id } = await createTour(marta, {
    title: "Garraf and Ordal bends",
    members: [jordi, neus, pau],
  });
  await marta.callApi("POST", `/tours/${id}/start`);
  await postMessage(marta, id, "Full tanks, please. We leave at nine sharp.");
  await postMessage(neus, id, "Damp in the shade after Begues, take it easy.");
  await postMessage(pau, id, "Five minutes away!");
  await postMessage(jordi, id, "Need fuel", { kind: "need_fuel", position: BEGUES });
  await postMessage(marta, id, "We’ll stop in Vallirana.");
  const phone = await openPhone(pau, `/tours/${id}/chat`, { position: BEGUES });
  await phone.getText("Jordi needs fuel").waitFor();
  await phone.captureScreen("chat");

  await phone.updateDevice({ isOffline: true });
  await submitMessage(phone, "I’ll wait for Jordi at the top.");
  await phone.captureScreen("chat-offline");

  await postMessage(neus, id, "Need help", { kind: "need_help", position: BEGUES });
  await postMessage(neus, id, "Rear puncture, I’m fine.");
  await postMessage(neus, id, `https://example.com/${"tyre-repair".repeat(6)}`);
  await phone.page.route(MESSAGES_URL_PATTERN, (route) =>
    route.request().method() === "POST" ? route.fulfill(INTERNAL_ERROR_RESPONSE) : route.fallback(),
  );
  await phone.updateDevice({ isOffline: false });
  await phone.getText("Neus needs help").waitFor();
  await phone.captureScreen("chat-refused");
});

test("chat without messages", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const { id } = await createTour(marta, {
    title: "The long way round the Garraf, the Ordal and all the Penedès",
  });
  const phone = await openPhone(marta, `/tours/${id}/chat`);
  await phone.getText("No messages yet").waitFor();
  await phone.captureScreen("chat-empty");

  await phone.page.getByRole("textbox", { name: "Message" }).fill("Bring rain gear. ".repeat(30));
  await phone.captureScreen("chat-too-long");

  await phone.page.route(MESSAGES_URL_PATTERN, (route) => route.fulfill(INTERNAL_ERROR_RESPONSE));
  await phone.page.goto(`/tours/${(await createTour(marta)).id}/chat`);
  await phone.getButton("Retry").waitFor();
  await phone.captureScreen("chat-error");

  await phone.page.route(MESSAGES_URL_PATTERN, () => {});
  await phone.getButton("Retry").click();
  await phone.captureScreen("chat-loading");
});

test("chat opened for the first time while offline", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const { id } = await createTour(marta);
  const phone = await openPhone(marta, `/tours/${id}/chat`, { isOffline: true });
  await submitMessage(phone, "No signal up here, see you at the bottom.");
  await phone.captureScreen("chat-without-history");
});

test("signals and the drawer on Live Ride", async ({ createRider, openPhone }) => {
  const [marta, jordi] = await Promise.all(["Marta", "Jordi"].map(createRider));
  const { id } = await createTour(marta, { members: [jordi] });
  await marta.callApi("POST", `/tours/${id}/start`);
  const phone = await openPhone(jordi, `/tours/${id}/ride`, { position: BEGUES });
  await phone.getButton("Join ride").click();
  await phone.getButton("Signal").click();
  await postMessage(marta, id, "Regroup at the top.");
  await phone.captureScreen("signal-sheet");

  await phone.updateDevice({ isOffline: true });
  await phone.getButton("Need help").click();
  await phone.captureScreen("signal-waiting");

  await phone.getButton(/^Chat/).click();
  await phone.captureScreen("chat-drawer");
});
