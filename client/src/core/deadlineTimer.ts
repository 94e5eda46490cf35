/**
 * Runs one action at a deadline. Android pauses timers in the background, so whatever still runs
 * there, such as a location fix, calls `runIfOverdue`.
 */
export class DeadlineTimer {
  private pending: { deadline: number; action: () => void } | null = null;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  /** Replaces the previously scheduled action. */
  scheduleAction(delayMs: number, action: () => void): void {
    this.cancelAction();
    this.pending = { deadline: Date.now() + delayMs, action };
    this.timeout = setTimeout(() => this.runAction(), delayMs);
  }

  cancelAction(): void {
    clearTimeout(this.timeout);
    this.pending = null;
  }

  runIfOverdue(): void {
    if (this.pending !== null && Date.now() >= this.pending.deadline) this.runAction();
  }

  private runAction(): void {
    const action = this.pending?.action;
    this.cancelAction();
    action?.();
  }
}
