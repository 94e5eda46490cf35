import { TaskQueue } from "../../core/taskQueue";
import type { KeyValueStorage } from "../../ports/KeyValueStorage";
import type { TrackPoint, TrackStorage } from "../../ports/TrackStorage";
import type { RecordingHeader } from "./core/recording";

const HEADER_KEY = "recording/v1";

/** Stores the recording in progress. What a failed write leaves unstored goes out with the next. */
export class RecordingStorage {
  private storedHeader: RecordingHeader | null = null;
  private unstoredPoints: readonly TrackPoint[] = [];
  private readonly writeQueue = new TaskQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tracks: TrackStorage,
  ) {}

  async readRecording(): Promise<{ header: RecordingHeader; points: TrackPoint[] } | null> {
    const headerJson = await this.storage.getItem(HEADER_KEY);
    if (headerJson === null) return null;
    // Only writeChanges writes this key, whose name has the format's version.
    const header = JSON.parse(headerJson) as RecordingHeader;
    return { header, points: await this.tracks.readPoints(header.id) };
  }

  writeChanges(header: RecordingHeader, newPoints: readonly TrackPoint[]): Promise<void> {
    return this.writeQueue.enqueueTask(async () => {
      this.unstoredPoints = [...this.unstoredPoints, ...newPoints];
      if (header !== this.storedHeader) {
        await this.storage.setItem(HEADER_KEY, JSON.stringify(header));
        this.storedHeader = header;
      }
      if (this.unstoredPoints.length > 0) {
        await this.tracks.appendPoints(header.id, this.unstoredPoints);
        this.unstoredPoints = [];
      }
    });
  }

  /** Leaves the points, which then belong to the saved course. */
  deleteHeader(): Promise<void> {
    return this.writeQueue.enqueueTask(() => this.storage.removeItem(HEADER_KEY));
  }

  deleteRecording(recordingId: string): Promise<void> {
    return this.writeQueue.enqueueTask(async () => {
      this.unstoredPoints = [];
      // The header is first: if it remained, the next launch would continue the recording.
      await this.storage.removeItem(HEADER_KEY);
      await this.tracks.deleteTrack(recordingId);
    });
  }
}
