import type { AxiosRequestConfig } from "axios";

import type { ChatMessageResponse } from "../api/generated";
import type { MessageItem } from "../features/outbox/core/items";
import { buildRider } from "./factories";

/** `text` doubles as the ids. */
export function buildMessage(
  text: string,
  { sender = buildRider("Jordi"), ...overrides }: Partial<ChatMessageResponse> = {},
): ChatMessageResponse {
  return {
    id: text,
    clientId: text,
    tourId: "tour",
    senderId: sender.id,
    sender,
    kind: "text",
    text,
    position: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** `text` doubles as the id. */
export function buildMessageItem(text: string, overrides: Partial<MessageItem> = {}): MessageItem {
  return {
    type: "message",
    id: text,
    tourId: "tour",
    createdAt: new Date().toISOString(),
    content: { kind: "text", text, position: null },
    ...overrides,
  };
}

/** Replies to a posted message as the server does for the current user. */
export function acceptMessage({
  url = "",
  data,
}: AxiosRequestConfig): [number, ChatMessageResponse] {
  const body = JSON.parse(data);
  const tourId = url.split("/").at(-2);
  return [200, buildMessage(body.text, { ...body, tourId, sender: buildRider("Marta") })];
}
