import { isConnectionError } from "../../api/errors";
import { type CourseResponse, uploadCourse } from "../../api/generated";
import { DeadlineTimer } from "../../core/deadlineTimer";
import { logError, runDetached } from "../../core/logging";
import { TaskQueue } from "../../core/taskQueue";
import { type Account, defineAccountService } from "../../services/account";
import type { LocalCourse } from "./core/course";
import { BYTES_PER_POINT, calculateTransferTimeoutMs } from "./core/transfers";
import {
  getLocalCourses,
  getTrackStorage,
  type LocalCourses,
  type SyncProgress,
} from "./localCourses";
import { PendingDeletions } from "./pendingDeletions";
import { cacheCourse, deleteServerCourse, refreshOwnCourses, WITHOUT_POINTS } from "./queries";

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 15_000;

/** Sends the local courses and their deletions, one at a time, whenever the phone is online. */
class CourseSync {
  private readonly localCourses: LocalCourses;
  private readonly pendingDeletions: PendingDeletions;
  private readonly retryTimer = new DeadlineTimer();
  private readonly syncQueue = new TaskQueue();
  private isStopped = false;

  constructor(private readonly account: Account) {
    this.localCourses = getLocalCourses(account);
    this.pendingDeletions = new PendingDeletions(account.storage);
  }

  start(): void {
    const { connectivity, location } = this.account.device;
    this.account.onClose(connectivity.onReconnect(() => this.requestSync()));
    this.account.onClose(location.subscribe("off", () => this.retryTimer.runIfOverdue()));
    this.account.onClose(() => {
      this.isStopped = true;
      this.retryTimer.cancelAction();
    });
    this.requestSync();
  }

  requestSync(): void {
    const deletions = this.syncQueue.enqueueTask(() => this.sendDeletions());
    runDetached("sendDeletions", deletions);
    const sync = this.syncQueue.enqueueTask(() => this.syncCourses());
    runDetached("syncCourses", sync);
  }

  retryUpload(courseId: string): void {
    this.recordProgress(courseId, { syncState: "local", failedAttemptCount: 0 });
    this.requestSync();
  }

  /** Works offline. */
  async deleteLocalCourse(courseId: string): Promise<void> {
    await this.localCourses.removeCourse(courseId);
    // The server has the course too if its upload is in flight, or succeeded and lost its response.
    await this.pendingDeletions.addId(courseId);
    this.requestSync();
  }

  private get canSend(): boolean {
    return !this.isStopped && this.account.device.connectivity.isOnline;
  }

  private async sendDeletions(): Promise<void> {
    for (const courseId of await this.pendingDeletions.readIds()) {
      if (!this.canSend) return;
      await deleteServerCourse(this.account.queryClient, courseId);
      await this.pendingDeletions.removeId(courseId);
    }
  }

  private async syncCourses(): Promise<void> {
    await this.localCourses.restoreCourses();
    for (const course of this.localCourses.courses) {
      if (!this.canSend) return;
      if (course.syncState === "local") await this.attemptUpload(course);
      if (course.syncState === "synced") this.releaseLocalCopy(course.id);
    }
  }

  private async attemptUpload(course: LocalCourse): Promise<void> {
    this.recordProgress(course.id, { syncState: "uploading" });
    try {
      this.handleSuccess(await this.sendCourse(course));
    } catch (error) {
      logError("uploadCourse", error);
      await this.handleFailure(course, error);
    }
  }

  private async sendCourse({ id, name, startedAt }: LocalCourse): Promise<CourseResponse> {
    const points = await getTrackStorage(this.account).readPoints(id);
    const response = await uploadCourse({
      body: { id, name, startedAt, points },
      query: WITHOUT_POINTS,
      timeout: calculateTransferTimeoutMs(points.length * BYTES_PER_POINT),
    });
    return response.data;
  }

  private handleSuccess(course: CourseResponse): void {
    // The rider can delete a course during its upload.
    if (this.isStopped || !this.localCourses.hasCourse(course.id)) return;
    cacheCourse(this.account.queryClient, course);
    this.recordProgress(course.id, { syncState: "synced" });
    this.releaseLocalCopy(course.id);
  }

  private async handleFailure(course: LocalCourse, error: unknown): Promise<void> {
    const { connectivity } = this.account.device;
    if (isConnectionError(error)) await connectivity.probeServer();
    const failedAttemptCount = course.failedAttemptCount + (connectivity.isOnline ? 1 : 0);
    const syncState = failedAttemptCount < MAX_ATTEMPT_COUNT ? "local" : "failed";
    this.recordProgress(course.id, { syncState, failedAttemptCount });
    this.retryTimer.scheduleAction(RETRY_DELAY_MS, () => this.requestSync());
  }

  /** Waits until the cached list has the course, so that it never disappears while offline. */
  private releaseLocalCopy(courseId: string): void {
    const removal = refreshOwnCourses(this.account.queryClient).then(async () => {
      if (!this.isStopped) await this.localCourses.removeCourse(courseId);
    });
    runDetached("releaseLocalCopy", removal);
  }

  /** A full disk must not prevent an upload, so a failed write is only logged. */
  private recordProgress(courseId: string, progress: SyncProgress): void {
    // A late response must not overwrite the list of the account's next session.
    if (this.isStopped) return;
    runDetached("updateCourse", this.localCourses.updateCourse(courseId, progress));
  }
}

export const getCourseSync = defineAccountService((account) => new CourseSync(account));
