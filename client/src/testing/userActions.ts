import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { advanceTime } from "./timers";

/** Presses a button, and lets the requests that it causes finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(100);
}

export async function selectTab(name: string) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTime(100);
}

/** Acts on the topmost screen. */
export async function pullToRefresh() {
  const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl).slice(-1);
  fireEvent(refreshControl, "refresh");
  await advanceTime(100);
}
