import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./timers";

/** Presses a button, and lets the requests that it causes finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(100);
}
