import type { PushNotifications } from "../../../client/src/ports/PushNotifications";

/** No push reaches a browser. `GET /dev/pushes` lists them, and the app polls for its entries. */
export const pushNotifications: PushNotifications = {
  getToken: () => Promise.resolve({ token: crypto.randomUUID(), platform: "android" }),
  subscribeToTokens: () => () => {},
  subscribeToTaps: () => () => {},
  subscribeToForegroundPushes: () => () => {},
  dismissPushes: () => Promise.resolve(),
  setBadgeCount: () => Promise.resolve(),
};
