import { useAdapters } from "../../../services/useServices";
import type { MessageItem } from "../../outbox/core/items";
import { useOutbox } from "../../outbox/hooks/useOutbox";

export function useSendMessage(tourId: string): (content: MessageItem["content"]) => void {
  const outbox = useOutbox();
  const { createUuid } = useAdapters();
  return (content) =>
    outbox.enqueueItem({
      type: "message",
      id: createUuid(),
      createdAt: new Date().toISOString(),
      tourId,
      content,
    });
}
