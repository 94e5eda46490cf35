import { DeadlineTimer } from "./deadlineTimer";

function scheduleActionInOneSecond() {
  const timer = new DeadlineTimer();
  const action = jest.fn();
  timer.scheduleAction(1000, action);
  return { timer, action };
}

it.each([
  { elapsedMs: 999, expectedCallCount: 0 },
  { elapsedMs: 1000, expectedCallCount: 1 },
])(
  "runs the action $expectedCallCount times after $elapsedMs ms with paused timers",
  ({ elapsedMs, expectedCallCount }) => {
    const { timer, action } = scheduleActionInOneSecond();
    jest.setSystemTime(Date.now() + elapsedMs);

    timer.runIfOverdue();

    expect(action).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it("does not repeat an overdue action when timers resume", () => {
  const { timer, action } = scheduleActionInOneSecond();
  jest.setSystemTime(Date.now() + 1000);
  timer.runIfOverdue();

  jest.advanceTimersByTime(1000);

  expect(action).toHaveBeenCalledTimes(1);
});

it("does not run an action that a later one has replaced", () => {
  const { timer, action } = scheduleActionInOneSecond();

  timer.scheduleAction(2000, () => {});
  jest.advanceTimersByTime(2000);

  expect(action).not.toHaveBeenCalled();
});
