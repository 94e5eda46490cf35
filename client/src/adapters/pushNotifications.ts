import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { runDetached } from "../core/logging";
import type { PushNotifications, PushToken } from "../ports/PushNotifications";

// The server names this channel in each FCM message.
const ANDROID_CHANNEL_ID = "activity";

function convertToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: type === "ios" ? "ios" : "android" };
}

/**
 * While the app is open, expo-notifications on Android neither displays a data-only FCM message
 * nor passes it to the notification handler. It does both for a local copy.
 */
function repostAndroidPush({ request }: Notifications.Notification): void {
  const { identifier, content, trigger } = request;
  const isPush = trigger !== null && "type" in trigger && trigger.type === "push";
  if (Platform.OS !== "android" || !isPush) return;
  runDetached(
    "scheduleNotificationAsync",
    Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: content.title, body: content.body, data: content.data },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    }),
  );
}

export const pushNotifications: PushNotifications = {
  async getToken() {
    // The channel has to exist before the first push arrives. iOS has no channels.
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: "Requests, invitations and chat",
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return convertToken(await Notifications.getDevicePushTokenAsync());
  },

  subscribeToTokens(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the subscription of the next sign-in would deliver the same tap.
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  subscribeToForegroundPushes(handler) {
    Notifications.setNotificationHandler({
      handleNotification: ({ request }) => {
        const isDisplayed = handler(request.content.data);
        return Promise.resolve({
          shouldShowBanner: isDisplayed,
          shouldShowList: isDisplayed,
          // Android shows no banner for a silent notification.
          shouldPlaySound: isDisplayed,
          shouldSetBadge: false,
        });
      },
    });
    const subscription = Notifications.addNotificationReceivedListener(repostAndroidPush);
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  async dismissPushes(predicate) {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      notifications
        .filter(({ request }) => predicate(request.content.data))
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },

  async setBadgeCount(count) {
    // Android derives its badge from the displayed notifications.
    if (Platform.OS === "ios") await Notifications.setBadgeCountAsync(count);
  },
};
