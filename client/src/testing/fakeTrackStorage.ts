import type { TrackPoint, TrackStorage } from "../ports/TrackStorage";

class FakeTrackStorage implements TrackStorage {
  readonly tracks = new Map<string, TrackPoint[]>();
  isFull = false;

  async appendPoints(trackId: string, points: readonly TrackPoint[]) {
    if (this.isFull) throw new Error("database or disk is full");
    this.tracks.set(trackId, [...(this.tracks.get(trackId) ?? []), ...points]);
  }

  readPoints = async (trackId: string) => this.tracks.get(trackId) ?? [];
  deleteTrack = async (trackId: string) => void this.tracks.delete(trackId);
  deleteAllTracks = async () => this.tracks.clear();
}

/** Returns a `createTrackStorage` whose tracks survive from one launch to the next. */
export function createFakeTrackStorageFactory() {
  const storageByUserId: Record<string, FakeTrackStorage> = {};
  return (userId: string) => (storageByUserId[userId] ??= new FakeTrackStorage());
}
