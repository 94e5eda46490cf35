import type { ErrorCode } from "../../../api/errors";
import type { ChatMessageRequest, CheckInRequest, StampSpotResponse } from "../../../api/generated";

interface ItemBase {
  id: string;
  createdAt: string;
  /** Why the server refused the item, in the rider's words. Such an item is not sent again. */
  rejectionReason?: string;
  /** The API's code for `rejectionReason`. Absent from items that an earlier version stored. */
  rejectionCode?: ErrorCode | null;
}

export interface MessageItem extends ItemBase {
  type: "message";
  tourId: string;
  /** The item's `id` is the message's `clientId`. */
  content: Required<Omit<ChatMessageRequest, "clientId">>;
}

export interface CheckInItem extends ItemBase {
  type: "checkIn";
  spot: StampSpotResponse;
  fix: Omit<CheckInRequest, "createdAt">;
}

/** Stored on the device, so a change must still read the items of the previous app version. */
export type OutboxItem = MessageItem | CheckInItem;
