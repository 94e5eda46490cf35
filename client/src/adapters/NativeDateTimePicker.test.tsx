import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDateTimePicker } from "./NativeDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "SystemPicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_TIME = new Date(2027, 0, 16, 10, 30);

function renderPicker(platform: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", platform);
  const onChange = jest.fn();
  const value = new Date(2027, 0, 16, 9, 0);
  render(
    <NativeDateTimePicker
      mode="time"
      value={value}
      accessibilityLabel="Start"
      onChange={onChange}
    />,
  );
  return onChange;
}

it("reports the time chosen in the inline control of iOS", () => {
  const onChange = renderPicker("ios");

  fireEvent(screen.getByLabelText("Start"), "valueChange", {}, CHOSEN_TIME);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
});

it("reports the time chosen in the dialog of Android", () => {
  const onChange = renderPicker("android");
  fireEvent.press(screen.getByRole("button", { name: "Start, 09:00" }));
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0];

  dialog.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, CHOSEN_TIME);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
});
