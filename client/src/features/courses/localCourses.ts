import { createStore } from "zustand";

import { encodePolyline } from "../../core/geometry";
import type { KeyValueStorage } from "../../ports/KeyValueStorage";
import type { TrackStorage } from "../../ports/TrackStorage";
import { defineAccountService } from "../../services/account";
import type { LocalCourse } from "./core/course";
import { buildTrackLines } from "./core/trackLines";
import { calculateTrackStatistics } from "./core/trackStatistics";

const STORAGE_KEY = "localCourses/v1";

export type SyncProgress = Partial<Pick<LocalCourse, "syncState" | "failedAttemptCount">>;

/** The saved recordings on this phone. A course's id is also the id of its track. */
export class LocalCourses {
  readonly store = createStore<{ courses: readonly LocalCourse[] }>(() => ({ courses: [] }));
  private isRestored = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tracks: TrackStorage,
  ) {}

  get courses(): readonly LocalCourse[] {
    return this.store.getState().courses;
  }

  hasCourse(courseId: string): boolean {
    return this.courses.some(({ id }) => id === courseId);
  }

  /** Precedes a write too: after a failed read at launch, writing would erase the stored list. */
  async restoreCourses(): Promise<void> {
    if (this.isRestored) return;
    const json = await this.storage.getItem(STORAGE_KEY);
    // A concurrent call has finished first.
    if (this.isRestored) return;
    // Only setCourses writes this key, whose name has the format's version.
    const courses = JSON.parse(json ?? "[]") as LocalCourse[];
    this.store.setState({
      courses: courses.map((course) =>
        course.syncState === "uploading" ? { ...course, syncState: "local" } : course,
      ),
    });
    this.isRestored = true;
  }

  /** Rejects, and adds nothing, if the list cannot be stored. */
  async addCourse(recording: Pick<LocalCourse, "id" | "name" | "startedAt">): Promise<void> {
    await this.restoreCourses();
    const points = await this.tracks.readPoints(recording.id);
    const course: LocalCourse = {
      ...recording,
      ...calculateTrackStatistics(points),
      thumbnailPolylines: buildTrackLines(points, "thumbnail").map(encodePolyline),
      createdAt: new Date().toISOString(),
      isPublic: false,
      syncState: "local",
      failedAttemptCount: 0,
    };
    try {
      await this.setCourses([...this.courses, course]);
    } catch (error) {
      this.store.setState({ courses: this.courses.filter(({ id }) => id !== course.id) });
      throw error;
    }
  }

  async updateCourse(courseId: string, progress: SyncProgress): Promise<void> {
    await this.setCourses(
      this.courses.map((course) => (course.id === courseId ? { ...course, ...progress } : course)),
    );
  }

  async removeCourse(courseId: string): Promise<void> {
    await this.restoreCourses();
    await this.setCourses(this.courses.filter(({ id }) => id !== courseId));
    await this.tracks.deleteTrack(courseId);
  }

  private async setCourses(courses: readonly LocalCourse[]): Promise<void> {
    this.store.setState({ courses });
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(courses));
  }
}

export const getTrackStorage = defineAccountService(({ userId, device }) =>
  device.adapters.createTrackStorage(userId),
);

export const getLocalCourses = defineAccountService(
  (account) => new LocalCourses(account.storage, getTrackStorage(account)),
);
