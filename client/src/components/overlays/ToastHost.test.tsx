import { act, screen } from "@testing-library/react-native";

import { createTestApp } from "../../testing/testApp";
import { advanceTime } from "../../testing/timers";
import { showToast } from "./toasts";

it("hides a dismissed toast from screen readers", async () => {
  await createTestApp({ user: null }).renderRoute("/sign-in");
  act(() => showToast("success", "Posted."));

  await advanceTime(5000);

  expect(screen.queryByText("Posted.")).toBeNull();
});
