import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { NotificationResponse, NotificationType } from "../../../api/generated";
import type { PermissionStatus } from "../../../ports/PermissionProvider";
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
    tourStartAt: null,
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

it.each([
  ["friend_request", "Jordi wants to be your friend"],
  ["join_request", "Jordi asked to join Garraf bends"],
  ["invitation", "Jordi invited you to Garraf bends"],
  ["tour_cancelled", "Garraf bends was cancelled"],
  ["chat", "Meet at nine"],
] as const)("shows %s as “%s”", async (type, text) => {
  await createAppWithNotifications(type).renderRoute("/notifications");

  expect(await screen.findByText(text)).toBeVisible();
});

it("says when the tour of an invitation starts", async () => {
  const app = createTestApp();
  const entry = { ...buildNotification("invitation"), tourStartAt: "2040-05-05T09:00:00" };
  app.api.onGet("/notifications").reply(200, buildPage([entry]));

  await app.renderRoute("/notifications");

  expect(await screen.findByText("Starts Sat 5 May 2040 · 09:00")).toBeVisible();
});

it("omits an entry of an unknown type", async () => {
  const app = createTestApp();
  const entry = { ...buildNotification("chat"), type: "from_a_newer_server" };
  app.api.onGet("/notifications").reply(200, buildPage([entry]));

  await app.renderRoute("/notifications");

  expect(await screen.findByText("You’re all caught up")).toBeVisible();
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

describe("without the permission", () => {
  async function renderWithPermission(status: PermissionStatus) {
    const app = createAppWithNotifications("chat");
    app.adapters.permissions.statuses.notifications = status;
    await app.renderRoute("/notifications");
    await advanceTime(100);
    return app.adapters.permissions;
  }

  it("still lists the entries", async () => {
    await renderWithPermission("denied");

    expect(screen.getByText("Meet at nine")).toBeOnTheScreen();
  });

  it("does not request it on mount", async () => {
    const permissions = await renderWithPermission("undetermined");

    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  it("requests it from a tap", async () => {
    const permissions = await renderWithPermission("undetermined");

    await pressButton("Allow notifications");

    expect(permissions.requestPermission).toHaveBeenCalledWith("notifications");
  });
});
