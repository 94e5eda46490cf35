import { useMemo } from "react";

import { useCurrentUser } from "../../../services/useAccount";
import { useOutboxMessages } from "../../outbox/hooks/useOutbox";
import { EMPTY_HISTORY, type MessageHistory } from "../core/history";
import { buildTimeline, type TimelineEntry } from "../core/timeline";

export function useTimeline(
  tourId: string,
  history: MessageHistory = EMPTY_HISTORY,
): TimelineEntry[] {
  const user = useCurrentUser();
  const outboxItems = useOutboxMessages(tourId);
  return useMemo(
    () => buildTimeline(history.items, outboxItems, { ...user, nickname: "You" }),
    [history.items, outboxItems, user],
  );
}
