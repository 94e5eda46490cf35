import { TaskQueue } from "./taskQueue";

it("does not start a task while an earlier one is pending", async () => {
  const queue = new TaskQueue();
  const laterTask = jest.fn();
  void queue.enqueueTask(() => new Promise(() => {}));

  void queue.enqueueTask(laterTask);
  await jest.advanceTimersByTimeAsync(0);

  expect(laterTask).not.toHaveBeenCalled();
});

it("runs a task after an earlier one has failed", async () => {
  const queue = new TaskQueue();

  const results = await Promise.allSettled([
    queue.enqueueTask(() => Promise.reject(new Error("disk is full"))),
    queue.enqueueTask(() => Promise.resolve()),
  ]);

  expect(results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }]);
});
