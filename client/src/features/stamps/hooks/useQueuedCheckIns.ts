import type { CheckInItem } from "../../outbox/core/items";
import { useOutboxCheckIns } from "../../outbox/hooks/useOutbox";

/** The check-ins that already count as stamps, although the server does not have them yet. */
export function useQueuedCheckIns(): CheckInItem[] {
  return useOutboxCheckIns().filter((item) => item.rejectionReason === undefined);
}
