import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryClient } from "@tanstack/react-query";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { logError } from "../core/logging";
import type { KeyValueStorage } from "../ports/KeyValueStorage";
import { isNotFoundError } from "./errors";

// Android cannot read an AsyncStorage value over 2 MB.
const MAX_CACHE_BYTES = 1_800_000;
// Serializing the cache blocks the JavaScript thread.
const WRITE_INTERVAL_MS = 3000;
// Increment when a response changes in a way that the screens cannot render the old one.
const CACHE_VERSION = "1";

/** Unlike the library's default, keeps the data of a query whose latest refetch failed. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  return state.data !== undefined && meta?.isPersisted !== false && !isNotFoundError(state.error);
}

/** Keeps the most recently fetched queries that fit in MAX_CACHE_BYTES. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = [...cache.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const encoder = new TextEncoder();
  const queries = [];
  let totalBytes = 0;
  for (const { state, ...identity } of newestFirst) {
    const query = {
      ...identity,
      // isInvalidated makes the next launch refetch, since the last change may not be stored.
      state: {
        ...state,
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    };
    const queryBytes = encoder.encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Restores the cache and keeps it stored. Resolves to the function that deletes it. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<() => Promise<void>> {
  let isDeleted = false;
  const persister = createAsyncStoragePersister({
    key: "queryCache",
    serialize: serializeCache,
    throttleTime: WRITE_INTERVAL_MS,
    storage: {
      ...storage,
      // A throttled write can still be pending when the cache is deleted.
      setItem: (key, value) => (isDeleted ? undefined : storage.setItem(key, value)),
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch((error: unknown) =>
    logError("persistQueryClientRestore", error),
  );
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  return async () => {
    isDeleted = true;
    unsubscribe();
    queryClient.clear();
    await persister.removeClient();
  };
}
