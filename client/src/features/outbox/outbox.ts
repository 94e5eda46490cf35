import { createStore } from "zustand";

import { type ErrorCode, getErrorCode, getErrorMessage, isTransientError } from "../../api/errors";
import { calculateBackoffDelayMs } from "../../core/backoff";
import { DeadlineTimer } from "../../core/deadlineTimer";
import { logError } from "../../core/logging";
import type { KeyValueStorage } from "../../ports/KeyValueStorage";
import type { OutboxItem } from "./core/items";

const STORAGE_KEY = "outbox/v1";

const NOT_FOUND_REASON_BY_TYPE: Record<OutboxItem["type"], string> = {
  message: "You’re no longer a member of this tour.",
  checkIn: "This spot no longer exists.",
};

interface OutboxOptions {
  storage: KeyValueStorage;
  isOnline: () => boolean;
  /** Must be idempotent: an item is sent again when its response is lost. */
  sendItem: (item: OutboxItem) => Promise<void>;
  onRejection: (item: OutboxItem, reason: string) => void;
  onStorageError: (error: unknown) => void;
}

/** An internal error may be specific to the item, which must not block those behind it. */
function isRetryable(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === "unauthenticated" || (isTransientError(error) && code !== "internal_error");
}

/** A persistent queue that sends one item at a time, and keeps each until the server has it. */
export class Outbox {
  readonly store = createStore<{ items: readonly OutboxItem[] }>(() => ({ items: [] }));
  private readonly retryTimer = new DeadlineTimer();
  private isRestored = false;
  private isStopped = false;
  private isFlushing = false;
  private retryCount = 0;

  constructor(private readonly options: OutboxOptions) {}

  async start(): Promise<void> {
    await this.restoreItems().catch((error: unknown) => logError("restoreItems", error));
    void this.flushItems();
  }

  /** Unsent items stay in storage for the account's next session. */
  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancelAction();
  }

  /** Appends `item`, and removes an earlier item with the same `id`. */
  enqueueItem(item: OutboxItem): void {
    this.saveItems([...this.items.filter(({ id }) => id !== item.id), item]);
    void this.flushItems();
  }

  retryItem(itemId: string): void {
    this.setRejection(itemId, undefined, null);
    void this.flushItems();
  }

  removeItem(itemId: string): void {
    this.saveItems(this.items.filter(({ id }) => id !== itemId));
  }

  async flushItems(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    this.retryTimer.cancelAction();
    try {
      for (let item = this.getNextItem(); item !== undefined; item = this.getNextItem()) {
        await this.deliverItem(item);
        this.retryCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isFlushing = false;
    }
  }

  runOverdueTimer(): void {
    this.retryTimer.runIfOverdue();
  }

  private get items(): readonly OutboxItem[] {
    return this.store.getState().items;
  }

  private getNextItem(): OutboxItem | undefined {
    if (this.isStopped || !this.options.isOnline()) return undefined;
    return this.items.find((item) => item.rejectionReason === undefined);
  }

  /** Throws if `item` has to be sent again. */
  private async deliverItem(item: OutboxItem): Promise<void> {
    try {
      await this.options.sendItem(item);
      this.removeItem(item.id);
    } catch (error) {
      if (isRetryable(error)) throw error;
      const reason = getErrorMessage(error, { not_found: NOT_FOUND_REASON_BY_TYPE[item.type] });
      this.setRejection(item.id, reason, getErrorCode(error));
      this.options.onRejection(item, reason);
    }
  }

  private scheduleRetry(): void {
    const delayMs = calculateBackoffDelayMs(this.retryCount);
    this.retryTimer.scheduleAction(delayMs, () => void this.flushItems());
    this.retryCount += 1;
  }

  private setRejection(
    itemId: string,
    rejectionReason: string | undefined,
    rejectionCode: ErrorCode | null,
  ): void {
    this.saveItems(
      this.items.map((item) =>
        item.id === itemId ? { ...item, rejectionReason, rejectionCode } : item,
      ),
    );
  }

  private saveItems(items: readonly OutboxItem[]): void {
    // A late response must not overwrite the items of the account's next session.
    if (this.isStopped) return;
    this.store.setState({ items });
    this.writeItems().catch(this.options.onStorageError);
  }

  private async writeItems(): Promise<void> {
    // After a failed read at launch, writing would erase the stored items.
    if (!this.isRestored) await this.restoreItems();
    await this.options.storage.setItem(STORAGE_KEY, JSON.stringify(this.items));
  }

  private async restoreItems(): Promise<void> {
    const json = await this.options.storage.getItem(STORAGE_KEY);
    // A concurrent call has finished first.
    if (this.isRestored) return;
    // Only writeItems writes this key, whose name has the format's version.
    const storedItems = JSON.parse(json ?? "[]") as OutboxItem[];
    this.store.setState({ items: [...storedItems, ...this.items] });
    this.isRestored = true;
  }
}
