import { useState } from "react";

import { useAccount } from "../../../services/useAccount";
import { EMPTY_HISTORY, getMessageTime } from "../core/history";
import { useMessageHistoryQuery } from "../queries";

/** Counts other riders' messages since the caller mounted or the chat was last open. */
export function useUnreadMessageCount(tourId: string, isChatOpen: boolean): number {
  const { userId } = useAccount();
  const { items } = useMessageHistoryQuery(tourId).data ?? EMPTY_HISTORY;
  const [readUntil, setReadUntil] = useState(Date.now);

  const newestTime = getMessageTime(items[0]);
  if (isChatOpen && newestTime > readUntil) setReadUntil(newestTime);

  return items.filter(
    (message) => message.senderId !== userId && getMessageTime(message) > readUntil,
  ).length;
}
