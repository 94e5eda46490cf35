import { isTransientError, isUnauthenticatedError } from "../../api/errors";
import { registerPushToken } from "../../api/generated";
import { runDetached } from "../../core/logging";
import type { PushToken } from "../../ports/PushNotifications";
import type { Account } from "../../services/account";
import { isKnownPush } from "./core/targets";

/** Keeps this device's token on the server, from the moment the rider allows notifications. */
export function startPushRegistration(account: Account): void {
  const { adapters, connectivity, permissions } = account.device;
  const { pushNotifications } = adapters;
  let sentToken: string | null = null;
  let isClosed = false;

  async function sendToken(pushToken: PushToken): Promise<void> {
    // getToken also reports its result to the token subscription.
    if (pushToken.token === sentToken || isClosed || !permissions.isGranted("notifications"))
      return;
    sentToken = pushToken.token;
    try {
      await registerPushToken({ body: pushToken });
    } catch (error) {
      sentToken = null;
      // A transient failure is retried below, and a 401 has already ended the session.
      if (!isTransientError(error) && !isUnauthenticatedError(error)) throw error;
    }
  }

  function registerDevice(): void {
    if (sentToken !== null || !connectivity.isOnline || !permissions.isGranted("notifications"))
      return;
    runDetached("registerPushToken", pushNotifications.getToken().then(sendToken));
  }

  registerDevice();
  account.onClose(connectivity.onReconnect(registerDevice));
  // Permissions are read again whenever the app becomes active, which also retries a failure.
  account.onClose(permissions.store.subscribe(registerDevice));
  account.onClose(
    pushNotifications.subscribeToTokens((pushToken) =>
      runDetached("registerPushToken", sendToken(pushToken)),
    ),
  );
  // The server deletes the token together with the session.
  account.onClose(async () => {
    isClosed = true;
    await Promise.all([
      pushNotifications.dismissPushes(isKnownPush),
      pushNotifications.setBadgeCount(0),
    ]);
  });
}
