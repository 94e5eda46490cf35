import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { runDetached } from "../core/logging";
import type { WakeLock } from "../ports/WakeLock";

const TAG = "byway";

export function createWakeLock(): WakeLock {
  // A new screen acquires its lock before the covered screen releases its own.
  let lockCount = 0;

  return {
    acquireLock() {
      lockCount += 1;
      // Android flags the window only if no tag is active, and a swiped-away activity leaves one.
      runDetached("deactivateKeepAwake", deactivateKeepAwake(TAG));
      runDetached("activateKeepAwake", activateKeepAwakeAsync(TAG));
      return () => {
        lockCount -= 1;
        if (lockCount === 0) runDetached("deactivateKeepAwake", deactivateKeepAwake(TAG));
      };
    },
  };
}
