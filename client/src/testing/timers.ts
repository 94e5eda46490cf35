import { act } from "@testing-library/react-native";

/** Runs the timers and promises that fall due, and renders their results. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
