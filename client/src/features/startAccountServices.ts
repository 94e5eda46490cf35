import type { Account } from "../services/account";
import { registerPhotoCacheCleanup } from "./media/photoCache";
import { startPushRegistration } from "./notifications/pushRegistration";
import { startOutbox } from "./outbox/accountOutbox";
import { startRecorderAndSync } from "./recording/accountRecorder";

/** Starts the services that run whether or not one of their screens is open. */
export async function startAccountServices(account: Account): Promise<void> {
  registerPhotoCacheCleanup(account);
  startPushRegistration(account);
  await Promise.all([startOutbox(account), startRecorderAndSync(account)]);
}
