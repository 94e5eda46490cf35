import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { runDetached } from "../core/logging";
import type { WakeLock } from "../ports/WakeLock";

export const wakeLock: WakeLock = {
  acquireLock() {
    runDetached("activateKeepAwake", activateKeepAwakeAsync());
    return () => runDetached("deactivateKeepAwake", deactivateKeepAwake());
  },
};
