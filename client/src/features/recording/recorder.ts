import { createStore } from "zustand";

import { logError, runDetached } from "../../core/logging";
import type { LocationFix } from "../../ports/LocationProvider";
import type { TrackPoint } from "../../ports/TrackStorage";
import type { LocationService } from "../../services/location";
import type { LocalCourses } from "../courses/localCourses";
import { PointSampler } from "./core/pointSampler";
import {
  addPointsToRecording,
  createRecording,
  MAX_POINT_COUNT,
  type Recording,
} from "./core/recording";
import type { RecordingStorage } from "./recordingStorage";

export interface RecorderState {
  recording: Recording | null;
  /** The latest write failed, so part of the recording exists only in memory. */
  hasStorageError: boolean;
}

interface RecorderOptions {
  storage: RecordingStorage;
  localCourses: Pick<LocalCourses, "addCourse" | "hasCourse" | "restoreCourses">;
  location: Pick<LocationService, "subscribe">;
  createUuid: () => string;
  onCourseSaved: () => void;
}

/** Records one ride at a time, whether or not a screen is open. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ recording: null, hasStorageError: false }));
  private isRestored = false;
  private sampler = new PointSampler();
  private runningSave: Promise<string> | null = null;
  private unsubscribeFromFixes: (() => void) | null = null;

  constructor(private readonly options: RecorderOptions) {}

  /** Continues the recording that was in progress when the process or the session ended. */
  async restoreRecording(): Promise<void> {
    const { storage, localCourses } = this.options;
    await localCourses.restoreCourses();
    const stored = await storage.readRecording();
    this.isRestored = true;
    if (stored === null) return;
    const { header, points } = stored;
    // The process ended between the two writes of `convertToCourse`.
    if (localCourses.hasCourse(header.id)) return storage.deleteHeader();

    this.sampler = new PointSampler(points.at(-1));
    if (points.length <= header.pausePointCount) this.sampler.endSegment();
    this.setRecording(addPointsToRecording(createRecording(header), points, null));
  }

  async startRecording(): Promise<void> {
    // If the read at launch failed, a new recording would overwrite the interrupted one.
    if (!this.isRestored) await this.restoreRecording();
    if (this.recording !== null) return;
    this.sampler = new PointSampler();
    const id = this.options.createUuid();
    const startedAt = new Date().toISOString();
    this.commitChanges(createRecording({ id, startedAt, isPaused: false, pausePointCount: 0 }), []);
  }

  pauseRecording(): void {
    if (this.recording === null) return;
    const points = this.limitPoints(this.sampler.endSegment());
    const recording = addPointsToRecording(this.recording, points, null);
    const header = {
      ...recording.header,
      isPaused: true,
      pausePointCount: recording.totals.pointCount,
    };
    this.commitChanges({ ...recording, header }, points);
  }

  resumeRecording(): void {
    const { recording } = this;
    if (recording === null) return;
    this.commitChanges({ ...recording, header: { ...recording.header, isPaused: false } }, []);
  }

  /** Resolves to the course's id. If it rejects, the recording remains, paused. */
  saveRecording(name: string): Promise<string> {
    // A double tap shares one save, since two would list the course twice.
    this.runningSave ??= this.convertToCourse(name).finally(() => (this.runningSave = null));
    return this.runningSave;
  }

  discardRecording(): void {
    if (this.recording === null) return;
    runDetached("deleteRecording", this.options.storage.deleteRecording(this.recording.header.id));
    this.setRecording(null);
  }

  private get recording(): Recording | null {
    return this.store.getState().recording;
  }

  private get remainingPointCount(): number {
    return MAX_POINT_COUNT - (this.recording?.totals.pointCount ?? 0);
  }

  private async convertToCourse(name: string): Promise<string> {
    this.pauseRecording();
    if (this.recording === null) throw new Error("saveRecording was called without a recording");
    const { header } = this.recording;
    const { storage, localCourses, onCourseSaved } = this.options;
    await storage.writeChanges(header, []);
    await localCourses.addCourse({ id: header.id, startedAt: header.startedAt, name });
    this.setRecording(null);
    runDetached("deleteHeader", storage.deleteHeader());
    onCourseSaved();
    return header.id;
  }

  private limitPoints(points: readonly TrackPoint[]): TrackPoint[] {
    return points.slice(0, this.remainingPointCount);
  }

  private handleFixes(fixes: readonly LocationFix[]): void {
    if (this.recording === null) return;
    const points = this.limitPoints(fixes.flatMap((fix) => this.sampler.sampleFix(fix)));
    if (points.length > 0) {
      this.commitChanges(addPointsToRecording(this.recording, points, Date.now()), points);
    }
    if (this.remainingPointCount === 0) this.pauseRecording();
  }

  private commitChanges(recording: Recording, newPoints: readonly TrackPoint[]): void {
    this.setRecording(recording);
    this.options.storage.writeChanges(recording.header, newPoints).then(
      () => this.store.setState({ hasStorageError: false }),
      (error: unknown) => {
        logError("writeChanges", error);
        this.store.setState({ hasStorageError: true });
      },
    );
  }

  private setRecording(recording: Recording | null): void {
    this.store.setState({ recording });
    if (recording !== null && !recording.header.isPaused) {
      this.unsubscribeFromFixes ??= this.options.location.subscribe("background", (fixes) =>
        this.handleFixes(fixes),
      );
    } else {
      this.unsubscribeFromFixes?.();
      this.unsubscribeFromFixes = null;
    }
  }
}
