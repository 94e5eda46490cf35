import { clear, createStore, promisifyRequest, set } from "idb-keyval";

import type { TrackPoint, TrackStorage } from "../../../client/src/ports/TrackStorage";

function getKeyRange(trackId: string): IDBKeyRange {
  return IDBKeyRange.bound([trackId, 0], [trackId, Infinity]);
}

/** IndexedDB, with one record per appended batch, so that a recording survives a reload. */
export function createTrackStorage(userId: string): TrackStorage {
  const withStore = createStore(`tracks-${userId}`, "batches");
  return {
    appendPoints: (trackId, points) => set([trackId, points[0]?.ts ?? 0], points, withStore),
    async readPoints(trackId) {
      const batches = await withStore("readonly", (store) =>
        promisifyRequest<TrackPoint[][]>(store.getAll(getKeyRange(trackId))),
      );
      return batches.flat();
    },
    deleteTrack: (trackId) =>
      withStore("readwrite", (store) => promisifyRequest(store.delete(getKeyRange(trackId)))),
    deleteAllTracks: () => clear(withStore),
  };
}
