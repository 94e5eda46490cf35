import SystemPicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { formatDay, formatTimeOfDay } from "../core/dates";
import type { DateTimePickerProps } from "../ports/DateTimePicker";
import { useThemeColors } from "../theme/useThemeColors";

/** iOS has an inline control. Android has only a dialog, which a button opens. */
export function NativeDateTimePicker({
  accessibilityLabel,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const colors = useThemeColors();
  const handleValueChange = (_event: unknown, date: Date): void => onChange(date);

  if (Platform.OS === "ios") {
    return (
      <SystemPicker
        {...pickerProps}
        display="compact"
        accentColor={colors["accent-text"]}
        accessibilityLabel={accessibilityLabel}
        onValueChange={handleValueChange}
      />
    );
  }

  const { mode, value } = pickerProps;
  const valueText = mode === "date" ? formatDay(value) : formatTimeOfDay(value);
  return (
    <Touchable
      accessibilityLabel={`${accessibilityLabel}, ${valueText}`}
      className="min-h-12 flex-1 justify-center"
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          is24Hour: true,
          onValueChange: handleValueChange,
        })
      }
    >
      <Text>{valueText}</Text>
    </Touchable>
  );
}
