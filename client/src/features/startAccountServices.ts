import type { Account } from "../services/account";
import { registerCourseFileCleanup } from "./courses/courseFiles";
import { getCourseSync } from "./courses/courseSync";
import { registerPhotoCacheCleanup } from "./media/photoCache";
import { startPushRegistration } from "./notifications/pushRegistration";
import { startOutbox } from "./outbox/accountOutbox";
import { startRecorder } from "./recording/accountRecorder";

/** Starts the services that run whether or not one of their screens is open. */
export async function startAccountServices(account: Account): Promise<void> {
  registerCourseFileCleanup(account);
  registerPhotoCacheCleanup(account);
  startPushRegistration(account);
  await Promise.all([startOutbox(account), startRecorder(account)]);
  getCourseSync(account).start();
}
