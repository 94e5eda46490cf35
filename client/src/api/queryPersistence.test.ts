import { FakeStorage } from "../testing/fakeDevice";
import { createQueryClient } from "./queryClient";
import { startQueryPersistence } from "./queryPersistence";

const WRITE_DELAY_MS = 6000;

async function openCache(storage: FakeStorage) {
  const queryClient = createQueryClient();
  return { queryClient, deleteCache: await startQueryPersistence(queryClient, storage) };
}

async function readKeysAfterRestart(storage: FakeStorage) {
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  const { queryClient } = await openCache(storage);
  return queryClient.getQueriesData({}).flatMap(([queryKey]) => queryKey);
}

it("keeps the data of a query whose refetch failed", async () => {
  const storage = new FakeStorage();
  const { queryClient } = await openCache(storage);
  queryClient.setQueryData(["tour"], "Garraf", { updatedAt: 1 });

  await queryClient.prefetchQuery({
    queryKey: ["tour"],
    queryFn: () => Promise.reject(new Error()),
  });

  expect(await readKeysAfterRestart(storage)).toEqual(["tour"]);
});

it("drops the oldest query when the cache would exceed Android's limit", async () => {
  const storage = new FakeStorage();
  const { queryClient } = await openCache(storage);

  queryClient.setQueryData(["older"], "道".repeat(400_000), { updatedAt: 1 });
  queryClient.setQueryData(["newer"], "道".repeat(400_000), { updatedAt: 2 });

  expect(await readKeysAfterRestart(storage)).toEqual(["newer"]);
});

it("discards a write that is pending when the cache is deleted", async () => {
  const storage = new FakeStorage();
  const { queryClient, deleteCache } = await openCache(storage);
  queryClient.setQueryData(["tour"], "Garraf");

  await deleteCache();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(await storage.getAllKeys()).toEqual([]);
});
