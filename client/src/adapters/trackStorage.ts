import { openDatabaseAsync } from "expo-sqlite";

import type { TrackStorage } from "../ports/TrackStorage";
import { createSqlTrackStorage } from "./sqlTrackStorage";

export function createTrackStorage(userId: string): TrackStorage {
  return createSqlTrackStorage(() =>
    // Android closes a shared connection when an earlier session's handle is garbage collected.
    openDatabaseAsync(`tracks-v1-${userId}.db`, { useNewConnection: true }),
  );
}
