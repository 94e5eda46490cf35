const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** 1 s before the first retry, then 2, 4, 8, 16 and 30 s. */
export function calculateBackoffDelayMs(retryCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
