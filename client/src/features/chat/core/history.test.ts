import { buildMessage } from "../../../testing/chatFactories";
import { addMessages, EMPTY_HISTORY, type MessageHistory, refreshHistory } from "./history";

const PAGE_SIZE = 2;

/** Each time is in epoch milliseconds, and is also the message's text. */
function buildMessages(...times: number[]) {
  return times.map((time) =>
    buildMessage(String(time), { createdAt: new Date(time).toISOString() }),
  );
}

function getTimes(history: MessageHistory) {
  return history.items.map(({ text }) => Number(text));
}

function createPageFetcher(...times: number[]) {
  return async (cursor = "0") => {
    const endIndex = Number(cursor) + PAGE_SIZE;
    return {
      items: buildMessages(...times.slice(Number(cursor), endIndex)),
      nextCursor: endIndex < times.length ? String(endIndex) : null,
    };
  };
}

function buildHistory(times: number[]): MessageHistory {
  return { items: buildMessages(...times), nextCursor: null, isFetched: true };
}

describe("addMessages", () => {
  it("orders a message that arrives late", () => {
    expect(getTimes(addMessages(buildHistory([3, 1]), buildMessages(2)))).toEqual([3, 2, 1]);
  });

  it("ignores a message that is already loaded", () => {
    expect(getTimes(addMessages(buildHistory([2, 1]), buildMessages(2)))).toEqual([2, 1]);
  });
});

describe("refreshHistory", () => {
  const fetchPage = createPageFetcher(8, 7, 6, 5, 4, 3, 2, 1);

  it("fetches one page the first time", async () => {
    expect(getTimes(await refreshHistory(fetchPage, () => EMPTY_HISTORY))).toEqual([8, 7]);
  });

  it("fetches every page of missed messages", async () => {
    const history = await refreshHistory(fetchPage, () => buildHistory([3]));

    expect(getTimes(history)).toEqual([8, 7, 6, 5, 4, 3]);
  });

  it("fills the gap before a message that arrived live", async () => {
    const history = await refreshHistory(fetchPage, () => buildHistory([8, 3]));

    expect(getTimes(history)).toEqual([8, 7, 6, 5, 4, 3]);
  });

  it("keeps the missed messages through a second refresh", async () => {
    const history = await refreshHistory(fetchPage, () => buildHistory([5]));

    expect(getTimes(await refreshHistory(fetchPage, () => history))).toEqual([8, 7, 6, 5]);
  });

  it("leaves the messages beyond the newest 200 to the cursor", async () => {
    const times = Array.from({ length: 300 }, (_, index) => 300 - index);

    const history = await refreshHistory(createPageFetcher(...times), () => buildHistory([1]));

    expect(history.items).toHaveLength(200);
    expect(history.nextCursor).toBe("200");
  });

  it("keeps a message that arrives during the fetch", async () => {
    let currentHistory = buildHistory([8]);
    const refresh = refreshHistory(fetchPage, () => currentHistory);

    currentHistory = buildHistory([9, 8]);

    expect(getTimes(await refresh)).toEqual([9, 8, 7]);
  });

  it("drops a message that the server now hides", async () => {
    const history = await refreshHistory(fetchPage, () => buildHistory([9, 8, 7]));

    expect(getTimes(history)).toEqual([8, 7]);
  });
});
