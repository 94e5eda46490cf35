import { isSameDay } from "date-fns/isSameDay";

import type { ChatMessageResponse, UserSummary } from "../../../api/generated";
import type { MessageItem } from "../../outbox/core/items";
import { getMessageTime } from "./history";

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** A message from the server, or one of the rider's own that is still in the outbox. */
export interface TimelineMessage extends Omit<ChatMessageResponse, "id" | "tourId" | "senderId"> {
  isOwn: boolean;
  deliveryStatus: "sent" | "queued" | "rejected";
  rejectionReason?: string;
}

/** A group is a run of text messages by one sender, which shares a name and an avatar. */
export interface TimelineEntry extends TimelineMessage {
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

function areGrouped(earlier?: TimelineMessage, later?: TimelineMessage): boolean {
  if (earlier === undefined || later === undefined) return false;
  return (
    earlier.kind === "text" &&
    later.kind === "text" &&
    earlier.sender.id === later.sender.id &&
    earlier.deliveryStatus === later.deliveryStatus &&
    earlier.deliveryStatus !== "rejected" &&
    isSameDay(earlier.createdAt, later.createdAt) &&
    getMessageTime(later) - getMessageTime(earlier) <= MAX_GROUP_GAP_MS
  );
}

function convertOutboxItem(item: MessageItem, sender: UserSummary): TimelineMessage {
  return {
    ...item.content,
    clientId: item.id,
    createdAt: item.createdAt,
    sender,
    isOwn: true,
    deliveryStatus: item.rejectionReason === undefined ? "queued" : "rejected",
    rejectionReason: item.rejectionReason,
  };
}

/** `sentMessages` and the result are newest first. Unsent messages follow all sent ones in time. */
export function buildTimeline(
  sentMessages: readonly ChatMessageResponse[],
  outboxItems: readonly MessageItem[],
  viewer: UserSummary,
): TimelineEntry[] {
  // The socket can deliver a message before the response that removes it from the outbox.
  const unsentItems = outboxItems.filter(
    (item) => !sentMessages.some(({ clientId }) => clientId === item.id),
  );
  const messages = [
    ...unsentItems.map((item) => convertOutboxItem(item, viewer)).reverse(),
    ...sentMessages.map((message): TimelineMessage => ({
      ...message,
      isOwn: message.senderId === viewer.id,
      deliveryStatus: "sent",
    })),
  ];
  return messages.map((message, index) => {
    const earlierMessage = messages[index + 1];
    return {
      ...message,
      isFirstOfDay: !isSameDay(getMessageTime(earlierMessage), message.createdAt),
      isFirstOfGroup: !areGrouped(earlierMessage, message),
      isLastOfGroup: !areGrouped(message, messages[index - 1]),
    };
  });
}
