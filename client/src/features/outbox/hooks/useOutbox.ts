import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccount } from "../../../services/useAccount";
import { getOutbox } from "../accountOutbox";
import type { CheckInItem, MessageItem } from "../core/items";
import type { Outbox } from "../outbox";

export function useOutbox(): Outbox {
  return getOutbox(useAccount());
}

export function useOutboxMessages(tourId: string): MessageItem[] {
  return useStore(
    useOutbox().store,
    useShallow(({ items }) =>
      items.filter((item) => item.type === "message").filter((item) => item.tourId === tourId),
    ),
  );
}

export function useOutboxCheckIns(): CheckInItem[] {
  return useStore(
    useOutbox().store,
    useShallow(({ items }) => items.filter((item) => item.type === "checkIn")),
  );
}
