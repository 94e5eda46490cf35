/** For failures that the rider cannot act on. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${String(error)}`);
}

/** Lets `task` run without awaiting it, and logs its failure. */
export function runDetached(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logError(operation, error));
}
