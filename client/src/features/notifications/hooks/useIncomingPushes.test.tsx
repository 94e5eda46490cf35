import { act, screen, waitFor } from "@testing-library/react-native";

import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

const CHAT_PUSH = { type: "chat", targetId: "garraf" };

it("opens the target of the tap that launched the app", async () => {
  const app = createTestApp();
  app.adapters.pushNotifications.launchPush = CHAT_PUSH;

  await app.renderRoute("/");

  expect(app.getPathname()).toBe("/tours/garraf/chat");
});

it("leads back from a tapped chat to its tour", async () => {
  const app = createTestApp();
  app.adapters.pushNotifications.launchPush = CHAT_PUSH;
  await app.renderRoute("/");

  await pressButton("Back");

  expect(app.getPathname()).toBe("/tours/garraf");
});

it("opens the list for a tap on a push of an unknown type", async () => {
  const app = createTestApp();
  await app.renderRoute("/");

  act(() => app.adapters.pushNotifications.emitTap({ type: "from_a_newer_server" }));
  await advanceTime(0);

  expect(app.getPathname()).toBe("/notifications");
});

it("updates the bell when a push arrives", async () => {
  const app = createTestApp();
  await app.renderRoute("/");
  app.api.onGet("/notifications/unread-count").reply(200, { count: 1 });

  act(() => app.adapters.pushNotifications.emitPush(CHAT_PUSH));

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();
});

it("updates the bell within 30 s without a push", async () => {
  const app = createTestApp();
  await app.renderRoute("/");
  app.api.onGet("/notifications/unread-count").reply(200, { count: 1 });

  await advanceTime(30_000);

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();
});

it("shows the unread count on the app icon", async () => {
  const app = createTestApp();
  app.api.onGet("/notifications/unread-count").reply(200, { count: 2 });

  await app.renderRoute("/");

  await waitFor(() => expect(app.adapters.pushNotifications.badgeCount).toBe(2));
});
