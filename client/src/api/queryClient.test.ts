import { QueryObserver } from "@tanstack/react-query";

import { createQueryClient, invalidateTags } from "./queryClient";

it("restarts a first load that began before the invalidation", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100, "before")))
    .mockResolvedValue("after");
  const observer = new QueryObserver(queryClient, { queryKey: [{ tags: ["stamps"] }], queryFn });
  observer.subscribe(jest.fn());

  void invalidateTags(queryClient, "stamps");
  await jest.advanceTimersByTimeAsync(200);

  expect(observer.getCurrentResult().data).toBe("after");
});
