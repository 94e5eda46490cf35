/** Runs asynchronous tasks one at a time, in order. A failed task does not stop the later ones. */
export class TaskQueue {
  private latestResult: Promise<void> = Promise.resolve();

  /** Settles as `task` does. */
  enqueueTask(task: () => Promise<void>): Promise<void> {
    this.latestResult = this.latestResult.then(task, task);
    return this.latestResult;
  }
}
