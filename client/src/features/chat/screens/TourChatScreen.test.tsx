import { act, fireEvent, screen } from "@testing-library/react-native";

import type { ChatMessageResponse, TourStatus } from "../../../api/generated";
import { acceptMessage, buildMessage } from "../../../testing/chatFactories";
import { buildErrorBody, buildFix, buildPage } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { buildTour, serveTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

const MESSAGES_PATH = "/tours/tour/messages";

/** `messages` is the server's history, newest first. */
function createApp(messages: ChatMessageResponse[] = [], status: TourStatus = "live") {
  const app = createTestApp();
  serveTour(app.api, buildTour({ id: "tour", status }));
  app.api.onPost("/notifications/read").reply(204);
  app.api.onGet(MESSAGES_PATH).reply(() => [200, buildPage(messages)]);
  app.api.onPost(MESSAGES_PATH).reply(acceptMessage);
  return app;
}

async function renderChat(app = createApp()) {
  await app.renderRoute("/tours/tour/chat");
  await advanceTime(100);
  return app;
}

async function submitMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await pressButton("Send");
}

async function renderWithRefusedMessage() {
  const app = await renderChat();
  app.api.onPost(MESSAGES_PATH).reply(404, buildErrorBody("not_found"));
  await submitMessage("Hello");
  return app;
}

it("shows a message that arrives on the socket", async () => {
  const { socketTransport } = (await renderChat()).adapters;
  act(() => socketTransport.acceptConnection());
  await advanceTime(100);

  act(() => socketTransport.emitFrame({ type: "chat", message: buildMessage("On my way") }));

  expect(await screen.findByText("On my way")).toBeVisible();
});

it("fetches missed messages when the socket connects", async () => {
  const messages: ChatMessageResponse[] = [];
  const app = await renderChat(createApp(messages));
  messages.push(buildMessage("Missed"));

  act(() => app.adapters.socketTransport.acceptConnection());

  expect(await screen.findByText("Missed")).toBeVisible();
});

it("loads earlier messages", async () => {
  const app = createApp();
  const newerPage = buildPage([buildMessage("Newer")], "next");
  const olderPage = buildPage([buildMessage("Older")]);
  app.api.onGet(MESSAGES_PATH).reply(({ params }) => [200, params.cursor ? olderPage : newerPage]);
  await renderChat(app);

  await pressButton("Earlier messages");

  expect(screen.getByText("Older")).toBeVisible();
});

it("still offers Retry for a failed history after the rider has sent a message", async () => {
  const app = createApp();
  app.api.onGet(MESSAGES_PATH).reply(503, buildErrorBody("service_unavailable"));
  await renderChat(app);
  await submitMessage("Hello");
  app.api.onGet(MESSAGES_PATH).reply(200, buildPage([buildMessage("Earlier")]));

  await pressButton("Retry");

  expect(screen.getByText("Earlier")).toBeVisible();
});

it.each(["planned", "live", "finished"] as const)(
  "sends a message in a %s tour",
  async (status) => {
    const app = await renderChat(createApp([], status));

    await submitMessage("Hello");

    expect(listRequestBodies(app.api, "post", MESSAGES_PATH)).toMatchObject([{ text: "Hello" }]);
  },
);

it("marks the tour's chat notification read", async () => {
  const app = await renderChat(createApp([buildMessage("Hello")]));

  expect(listRequestBodies(app.api, "post", "/notifications/read")).toContainEqual({
    type: "chat",
    targetId: "tour",
  });
});

it.each([
  { isOnline: true, expectedStatus: /^Sent \d\d:\d\d$/ },
  { isOnline: false, expectedStatus: /^Waiting for connection$/ },
])("shows the delivery status when online is $isOnline", async ({ isOnline, expectedStatus }) => {
  const app = await renderChat();
  act(() => app.adapters.network.setAvailable(isOnline));

  await submitMessage("Hello");

  expect(screen.getByText(expectedStatus)).toBeVisible();
});

it.each([
  { emojiCount: 0, isDisabled: true },
  { emojiCount: 500, isDisabled: false },
  { emojiCount: 501, isDisabled: true },
])(
  "sets Send to disabled=$isDisabled for $emojiCount emoji",
  async ({ emojiCount, isDisabled }) => {
    await renderChat();

    fireEvent.changeText(screen.getByLabelText("Message"), "🏍".repeat(emojiCount));

    expect(screen.getByRole("button", { name: "Send", disabled: isDisabled })).toBeOnTheScreen();
  },
);

it("shows why a message was refused", async () => {
  await renderWithRefusedMessage();

  expect(screen.getByText("Not sent. You’re no longer a member of this tour.")).toBeVisible();
});

it("does not repeat a refusal in a toast", async () => {
  await renderWithRefusedMessage();

  expect(screen.queryByText(/^Message not sent/)).toBeNull();
});

it("opens a signal's position on the ride's map", async () => {
  const position = { lat: 41.33, lon: 1.92 };
  await renderChat(createApp([buildMessage("Need help", { kind: "need_help", position })]));

  await pressButton("Show on map");

  expect(screen.getByLabelText("Where “Need help” was sent")).toHaveProp("coordinate", position);
});

it("sends a refused message again on Retry", async () => {
  const app = await renderWithRefusedMessage();
  app.api.onPost(MESSAGES_PATH).reply(acceptMessage);

  await pressButton("Retry");

  expect(screen.getByText(/^Sent/)).toBeVisible();
});

it("removes a refused message after confirmation", async () => {
  await renderWithRefusedMessage();
  await pressButton("Delete");

  await pressButton("Delete message");

  expect(screen.getByText("No messages yet")).toBeVisible();
});

it("sends a signal with the current position", async () => {
  const app = await renderChat();
  act(() => app.adapters.location.emitFixes([buildFix({ lat: 41.33, lon: 1.92 })]));

  await pressButton("Need fuel");

  expect(listRequestBodies(app.api, "post", MESSAGES_PATH)).toMatchObject([
    { kind: "need_fuel", position: { lat: 41.33, lon: 1.92 } },
  ]);
});

it("offers no signals before the ride", async () => {
  await renderChat(createApp([], "planned"));

  expect(screen.queryByRole("button", { name: "Need fuel" })).toBeNull();
});

it("says that Need help does not call emergency services", async () => {
  await renderChat(createApp([buildMessage("Need help", { kind: "need_help" })]));

  expect(screen.getByText(/doesn’t call emergency services/)).toBeVisible();
});

it("is unavailable to a rider who has not joined", async () => {
  const app = createApp();
  app.api.onGet(MESSAGES_PATH).reply(404, buildErrorBody("not_found"));

  await renderChat(app);

  expect(screen.getByText("This chat isn’t available")).toBeVisible();
});
