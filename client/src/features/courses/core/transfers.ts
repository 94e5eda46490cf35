export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
/** The size of one point in JSON or in GPX. */
export const BYTES_PER_POINT = 100;

const BASE_TIMEOUT_MS = 30_000;
// 80 kbit/s, which a weak mobile connection still reaches.
const MIN_BYTES_PER_MS = 10;

export function calculateTransferTimeoutMs(sizeBytes: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_MS);
}
