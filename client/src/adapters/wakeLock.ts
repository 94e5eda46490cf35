import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { runDetached } from "../core/logging";
import type { WakeLock } from "../ports/WakeLock";

export const wakeLock: WakeLock = {
  acquireLock() {
    // A new screen acquires its lock before the covered screen releases its own, so tags must differ.
    const tag = randomUUID();
    runDetached("activateKeepAwake", activateKeepAwakeAsync(tag));
    return () => runDetached("deactivateKeepAwake", deactivateKeepAwake(tag));
  },
};
