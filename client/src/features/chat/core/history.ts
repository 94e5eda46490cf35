import type { ChatMessagePage, ChatMessageResponse } from "../../../api/generated";

// Four pages, since one failed request fails the refresh. Older ones load as the rider scrolls back.
const MAX_REFRESH_MESSAGE_COUNT = 200;

/** A tour's loaded messages, newest first, and the cursor of those before them. */
export interface MessageHistory extends ChatMessagePage {
  /** False while `items` has only messages that were sent or received before the first fetch. */
  isFetched: boolean;
}

type Timestamped = Pick<ChatMessageResponse, "createdAt">;
type PageFetcher = (cursor?: string) => Promise<ChatMessagePage>;

export const EMPTY_HISTORY: MessageHistory = { items: [], nextCursor: null, isFetched: false };

/** Epoch milliseconds, or 0 without a message. */
export function getMessageTime(message: Timestamped | undefined): number {
  return message === undefined ? 0 : Date.parse(message.createdAt);
}

export function compareNewestFirst(a: Timestamped, b: Timestamped): number {
  return getMessageTime(b) - getMessageTime(a);
}

export function addMessages(
  history: MessageHistory,
  messages: readonly ChatMessageResponse[],
): MessageHistory {
  const messageById = new Map([...messages, ...history.items].map((item) => [item.id, item]));
  const items = [...messageById.values()].sort(compareNewestFirst);
  return { ...history, items };
}

/** Fetches the newest page, and further pages until they reach `oldestTime`. */
async function fetchNewestMessages(
  fetchPage: PageFetcher,
  oldestTime: number,
): Promise<ChatMessagePage> {
  let { items, nextCursor } = await fetchPage();
  while (
    nextCursor !== null &&
    getMessageTime(items.at(-1)) > oldestTime &&
    items.length < MAX_REFRESH_MESSAGE_COUNT
  ) {
    const page = await fetchPage(nextCursor);
    items = [...items, ...page.items];
    nextCursor = page.nextCursor;
  }
  return { items, nextCursor };
}

/**
 * Fetches back to the oldest loaded message, which fills every gap. The previous messages are
 * replaced instead of merged, so that erased positions and hidden riders leave the phone too.
 */
export async function refreshHistory(
  fetchPage: PageFetcher,
  getCurrentHistory: () => MessageHistory,
): Promise<MessageHistory> {
  const { items, isFetched } = getCurrentHistory();
  const previousIds = new Set(items.map(({ id }) => id));
  const page = await fetchNewestMessages(
    fetchPage,
    isFetched ? getMessageTime(items.at(-1)) : Infinity,
  );
  const receivedDuringFetch = getCurrentHistory().items.filter(({ id }) => !previousIds.has(id));
  const newestTime = getMessageTime(page.items[0]);
  return addMessages(
    { ...page, isFetched: true },
    receivedDuringFetch.filter((message) => getMessageTime(message) >= newestTime),
  );
}
