import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { NotificationResponse, NotificationType } from "../../../api/generated";
import { buildPage, buildRider } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { buildTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

const CHAT_PUSH = { type: "chat", targetId: "garraf" };

function buildNotification(type: NotificationType): NotificationResponse {
  return {
    id: type,
    type,
    targetId: "garraf",
    read: false,
    createdAt: new Date().toISOString(),
    actor: buildRider("Jordi"),
    tourTitle: "Garraf bends",
    messageText: type === "chat" ? "Meet at nine" : null,
  };
}

function createAppWithNotifications(...types: NotificationType[]) {
  const app = createTestApp();
  const items = types.map(buildNotification);
  app.api.onGet("/notifications").reply(200, buildPage(items));
  app.api.onGet("/notifications/unread-count").reply(200, { count: items.length });
  app.api.onPost(/^\/notifications\/read/).reply(204);
  return app;
}

describe("list", () => {
  it.each([
    ["invitation", "Jordi invited you to Garraf bends"],
    ["tour_cancelled", "Garraf bends was cancelled"],
    ["chat", "Meet at nine"],
  ] as const)("shows %s as “%s”", async (type, text) => {
    await createAppWithNotifications(type).renderRoute("/notifications");

    expect(await screen.findByText(text)).toBeVisible();
  });

  it("opens the target of an entry", async () => {
    const app = createAppWithNotifications("chat");
    await app.renderRoute("/notifications");

    fireEvent.press(await screen.findByText("Meet at nine"));
    await advanceTime(0);

    expect(app.getPathname()).toBe("/tours/garraf/chat");
  });

  it("dismisses only the push of an opened entry", async () => {
    const app = createAppWithNotifications("chat");
    const otherPush = { type: "chat", targetId: "ordal" };
    app.adapters.pushNotifications.displayedPushes = [CHAT_PUSH, otherPush];
    await app.renderRoute("/notifications");

    fireEvent.press(await screen.findByText("Meet at nine"));
    await advanceTime(0);

    expect(app.adapters.pushNotifications.displayedPushes).toEqual([otherPush]);
  });

  it.each([
    ["friend_request", "Accept Jordi’s friend request", "/friend-requests/jordi/accept"],
    ["invitation", "Decline Jordi’s invitation", "/tours/garraf/leave"],
    ["join_request", "Approve Jordi’s request to join", "/tours/garraf/members/jordi/approve"],
    ["chat", "Mark all read", "/notifications/read-all"],
  ] as const)("for %s sends “%s” to the server", async (type, name, url) => {
    const app = createAppWithNotifications(type);
    await app.renderRoute("/notifications");

    fireEvent.press(await screen.findByRole("button", { name }));
    await advanceTime(0);

    expect(app.api.history.post).toMatchObject([{ url }]);
  });

  it("opens the tour of an accepted invitation", async () => {
    const app = createAppWithNotifications("invitation");
    app.api.onPost("/tours/garraf/join").reply(200, buildTour());
    await app.renderRoute("/notifications");

    fireEvent.press(await screen.findByRole("button", { name: "Accept Jordi’s invitation" }));

    await waitFor(() => expect(app.getPathname()).toBe("/tours/garraf"));
  });

  it("requests the permission only from a tap", async () => {
    const app = createAppWithNotifications();
    app.adapters.permissions.statuses.notifications = "undetermined";
    await app.renderRoute("/notifications");
    await screen.findByText("You’re all caught up");
    expect(app.adapters.permissions.requestPermission).not.toHaveBeenCalled();

    await pressButton("Allow notifications");

    expect(app.adapters.permissions.requestPermission).toHaveBeenCalledWith("notifications");
  });
});

describe("push", () => {
  it("opens the target of the tap that launched the app", async () => {
    const app = createAppWithNotifications();
    app.adapters.pushNotifications.launchPush = CHAT_PUSH;

    await app.renderRoute("/");

    expect(app.getPathname()).toBe("/tours/garraf/chat");
  });

  it("leads back from a tapped chat to its tour", async () => {
    const app = createAppWithNotifications();
    app.adapters.pushNotifications.launchPush = CHAT_PUSH;
    await app.renderRoute("/");

    await pressButton("Back");

    expect(app.getPathname()).toBe("/tours/garraf");
  });

  it("opens the list for a tap on a push of an unknown type", async () => {
    const app = createAppWithNotifications();
    await app.renderRoute("/");

    act(() => app.adapters.pushNotifications.emitTap({ type: "from_a_newer_server" }));
    await advanceTime(0);

    expect(app.getPathname()).toBe("/notifications");
  });

  it("updates the bell when a push arrives", async () => {
    const app = createAppWithNotifications();
    await app.renderRoute("/");
    app.api.onGet("/notifications/unread-count").reply(200, { count: 1 });

    act(() => app.adapters.pushNotifications.emitPush(CHAT_PUSH));

    expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();
  });

  it("updates the bell within 30 s without a push", async () => {
    const app = createAppWithNotifications();
    await app.renderRoute("/");
    app.api.onGet("/notifications/unread-count").reply(200, { count: 1 });

    await advanceTime(30_000);

    expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();
  });

  it("shows the unread count on the app icon", async () => {
    const app = createAppWithNotifications("chat", "invitation");

    await app.renderRoute("/");

    await waitFor(() => expect(app.adapters.pushNotifications.badgeCount).toBe(2));
  });
});
