/** Routes voice to the rider's headset, and keeps it running while the phone is locked. */
export interface AudioSession {
  /** May show a system dialog, so call it only from a tap. */
  requestHeadsetAccess(): Promise<void>;
  start(): Promise<void>;
  /** Extends the session to capture. Needs the app in the foreground and the permission. */
  enableMicrophone(): Promise<void>;
  /** Stopping lets the screen sleep whoever holds the wake lock, unless `keepsScreenOn` is set. */
  stop(options: { keepsScreenOn: boolean }): Promise<void>;
}
