import { QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** Set to false to keep a query, such as a search, out of the offline cache. */
      isPersisted?: boolean;
    };
  }
}

const STALE_TIME_MS = 5000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A query that is garbage collected also leaves the offline cache. Failed queries run again
      // when the connection returns, so an immediate retry would only delay the error.
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // Offline, a mutation fails at once instead of running unannounced later.
      mutations: { networkMode: "always" },
    },
  });
}

async function invalidateTag(queryClient: QueryClient, tag: string): Promise<void> {
  const queryKey = [{ tags: [tag] }];
  // An invalidation restarts a refetch but not a first load, whose response can predate the change.
  void queryClient.cancelQueries({
    queryKey,
    type: "active",
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
}

/** Invalidates every query of the server routers with these tags, such as "tours". */
export async function invalidateTags(queryClient: QueryClient, ...tags: string[]): Promise<void> {
  await Promise.all(tags.map((tag) => invalidateTag(queryClient, tag)));
}
