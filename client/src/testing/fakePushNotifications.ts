import type { PushData, PushNotifications, PushToken } from "../ports/PushNotifications";

export class FakePushNotifications implements PushNotifications {
  token: PushToken = { token: "device-token", platform: "ios" };
  /** The push whose tap launched the app. */
  launchPush: PushData = null;
  displayedPushes: PushData[] = [];
  badgeCount = 0;
  private foregroundHandler: ((data: PushData) => boolean) | null = null;
  private readonly tokenListeners = new Set<(token: PushToken) => void>();
  private readonly tapListeners = new Set<(data: PushData) => void>();

  /** Like expo-notifications, also reports the token to its subscribers. */
  async getToken() {
    this.emitToken(this.token.token);
    return this.token;
  }

  subscribeToTokens(listener: (token: PushToken) => void) {
    this.tokenListeners.add(listener);
    return () => void this.tokenListeners.delete(listener);
  }

  subscribeToTaps(listener: (data: PushData) => void) {
    this.tapListeners.add(listener);
    if (this.launchPush) listener(this.launchPush);
    this.launchPush = null;
    return () => void this.tapListeners.delete(listener);
  }

  subscribeToForegroundPushes(handler: (data: PushData) => boolean) {
    this.foregroundHandler = handler;
    return () => {
      this.foregroundHandler = null;
    };
  }

  async dismissPushes(predicate: (data: PushData) => boolean) {
    this.displayedPushes = this.displayedPushes.filter((data) => !predicate(data));
  }

  async setBadgeCount(count: number) {
    this.badgeCount = count;
  }

  emitToken(token: string) {
    this.token = { ...this.token, token };
    for (const listener of this.tokenListeners) listener(this.token);
  }

  emitPush(data: PushData) {
    if (this.foregroundHandler?.(data)) this.displayedPushes.push(data);
  }

  emitTap(data: PushData) {
    for (const listener of this.tapListeners) listener(data);
  }
}
