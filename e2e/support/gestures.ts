import type { Phone } from "./phone";

const MOVE_COUNT = 20;
const MOVE_INTERVAL_S = 0.016;

interface TouchPath {
  x: number;
  y: number;
  deltaX?: number;
  deltaY?: number;
}

/** Moves one finger along each of `paths` at the same time, and lifts them. */
export async function performTouchGesture({ page }: Phone, ...paths: TouchPath[]) {
  const devTools = await page.context().newCDPSession(page);
  const startTimeS = Date.now() / 1000;

  function dispatchTouch(type: "touchStart" | "touchMove" | "touchEnd", moveIndex: number) {
    const progress = moveIndex / MOVE_COUNT;
    const touchPoints = paths.map(({ x, y, deltaX = 0, deltaY = 0 }) => ({
      x: x + deltaX * progress,
      y: y + deltaY * progress,
    }));
    return devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: type === "touchEnd" ? [] : touchPoints,
      // Gesture Handler derives velocity from event times, and reports 0 after a gap of 40 ms.
      timestamp: startTimeS + moveIndex * MOVE_INTERVAL_S,
    });
  }

  await dispatchTouch("touchStart", 0);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++)
    await dispatchTouch("touchMove", moveIndex);
  await dispatchTouch("touchEnd", MOVE_COUNT);
}
