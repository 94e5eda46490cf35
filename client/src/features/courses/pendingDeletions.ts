import { TaskQueue } from "../../core/taskQueue";
import type { KeyValueStorage } from "../../ports/KeyValueStorage";

const STORAGE_KEY = "pendingCourseDeletions/v1";

/** The ids of the courses that were deleted on this phone, and that the server may still have. */
export class PendingDeletions {
  private readonly writeQueue = new TaskQueue();

  constructor(private readonly storage: KeyValueStorage) {}

  async readIds(): Promise<string[]> {
    // Only updateIds writes this key, whose name has the format's version.
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? "[]") as string[];
  }

  addId(courseId: string): Promise<void> {
    return this.updateIds((ids) => [...ids, courseId]);
  }

  removeId(courseId: string): Promise<void> {
    return this.updateIds((ids) => ids.filter((id) => id !== courseId));
  }

  private updateIds(transformIds: (ids: string[]) => string[]): Promise<void> {
    return this.writeQueue.enqueueTask(async () => {
      await this.storage.setItem(STORAGE_KEY, JSON.stringify(transformIds(await this.readIds())));
    });
  }
}
