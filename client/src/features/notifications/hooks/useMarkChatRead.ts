import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useMarkReadMutation } from "../queries";

const subscribeToAppState = (listener: () => void): (() => void) =>
  focusManager.subscribe(listener);

/** Marks the tour's chat entry read on mount and after each message, unless the app is hidden. */
export function useMarkChatRead(tourId: string, latestMessageId: string | undefined): void {
  const { mutate: markRead } = useMarkReadMutation();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());

  useEffect(() => {
    if (isAppActive && latestMessageId !== undefined) markRead({ type: "chat", targetId: tourId });
  }, [markRead, tourId, latestMessageId, isAppActive]);
}
