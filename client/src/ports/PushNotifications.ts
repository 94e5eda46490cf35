export interface PushToken {
  token: string;
  platform: "ios" | "android";
}

/** The custom data of a push, not yet validated. */
export type PushData = unknown;

/** Each `subscribeTo…` returns the function that unsubscribes. */
export interface PushNotifications {
  /** Registers the device with APNs or FCM, which shows no permission dialog. */
  getToken(): Promise<PushToken>;
  subscribeToTokens(listener: (token: PushToken) => void): () => void;
  /** Also delivers the tap that launched the app. */
  subscribeToTaps(listener: (data: PushData) => void): () => void;
  /** `handler` receives each push while the app is open, and returns whether to display it. */
  subscribeToForegroundPushes(handler: (data: PushData) => boolean): () => void;
  /** Removes the matching pushes from the system's notification list. */
  dismissPushes(predicate: (data: PushData) => boolean): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}
