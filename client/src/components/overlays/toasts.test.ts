import { AccessibilityInfo } from "react-native";

import { showToast } from "./toasts";

it("announces a toast to the screen reader", () => {
  showToast("success", "Tour saved");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Tour saved");
});
