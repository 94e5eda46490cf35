import type { NotificationResponse } from "../../../api/generated";
import { formatDayAndTime } from "../../../core/dates";

/** Reads as "subject action object". The subject and the object are emphasized. */
interface Sentence {
  subject: string;
  action: string;
  object?: string;
}

export function buildSentence({ type, actor, tourTitle }: NotificationResponse): Sentence {
  const subject = actor?.nickname ?? "A rider";
  const object = tourTitle ?? "a tour";
  switch (type) {
    case "friend_request":
      return { subject, action: "wants to be your friend" };
    case "friend_accepted":
      return { subject, action: "accepted your friend request" };
    case "join_request":
      return { subject, action: "asked to join", object };
    case "join_approved":
      return { subject, action: "approved your request to join", object };
    case "invitation":
      return { subject, action: "invited you to", object };
    case "chat":
      return { subject, action: "wrote in", object };
    case "tour_started":
      return { subject, action: "started", object };
    case "tour_cancelled":
      return { subject: tourTitle ?? "A tour", action: "was cancelled" };
  }
}

/** The line under the sentence: the start of an invitation's tour, or a chat's latest message. */
export function getDetailText({
  type,
  tourStartAt,
  messageText,
}: NotificationResponse): string | null {
  return type === "invitation" && tourStartAt
    ? `Starts ${formatDayAndTime(tourStartAt)}`
    : messageText;
}
