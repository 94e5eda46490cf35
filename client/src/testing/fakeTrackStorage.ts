import type { TrackPoint, TrackStorage } from "../ports/TrackStorage";

class FakeTrackStorage implements TrackStorage {
  readonly tracks = new Map<string, TrackPoint[]>();
  isFull = false;

  async appendPoints(trackId: string, points: readonly TrackPoint[]) {
    this.assertWritable();
    this.tracks.set(trackId, [...(this.tracks.get(trackId) ?? []), ...points]);
  }

  async deleteTrack(trackId: string) {
    // SQLite needs space in its log for a deletion too.
    this.assertWritable();
    this.tracks.delete(trackId);
  }

  readPoints = async (trackId: string) => this.tracks.get(trackId) ?? [];
  deleteAllTracks = async () => this.tracks.clear();

  private assertWritable() {
    if (this.isFull) throw new Error("database or disk is full");
  }
}

/** Returns a `createTrackStorage` whose tracks survive from one launch to the next. */
export function createFakeTrackStorageFactory() {
  const storageByUserId: Record<string, FakeTrackStorage> = {};
  return (userId: string) => (storageByUserId[userId] ??= new FakeTrackStorage());
}
