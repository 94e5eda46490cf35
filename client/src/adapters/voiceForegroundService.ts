import BackgroundService from "react-native-background-actions";

import { TaskQueue } from "../core/taskQueue";

const START_TIMEOUT_MS = 5000;

/** plugins/withVoiceForegroundService.js declares the same types in the manifest. */
type ServiceType = "mediaPlayback" | "microphone";

/** Android's foreground service, without which a locked phone loses its microphone and timers. */
export class VoiceForegroundService {
  private runningTypes: readonly ServiceType[] = [];
  private readonly changeQueue = new TaskQueue();

  /** Restarts the service if its types differ. An empty list stops it. */
  setTypes(types: ServiceType[]): Promise<void> {
    // Android crashes an app that stops a service while it is starting, so changes are serialized.
    return this.changeQueue.enqueueTask(() => this.applyTypes(types));
  }

  private async applyTypes(types: ServiceType[]): Promise<void> {
    if (types.join() === this.runningTypes.join()) return;
    this.runningTypes = [];
    await BackgroundService.stop();
    if (types.length > 0) await startService(types);
    this.runningTypes = types;
  }
}

/** Resolves once the service is in the foreground, which is when it runs the task. */
function startService(types: ServiceType[]): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(
      () => reject(new Error(`service did not start within START_TIMEOUT_MS=${START_TIMEOUT_MS}`)),
      START_TIMEOUT_MS,
    );
    function runUntilStopped(): Promise<void> {
      resolve();
      return new Promise(() => {});
    }
    BackgroundService.start(runUntilStopped, {
      taskName: "voice",
      taskTitle: "Voice chat is on",
      taskDesc: "You can hear your group while the screen is off.",
      taskIcon: { name: "notification_icon", type: "drawable" },
      foregroundServiceType: types,
    }).catch(reject);
  });
}
