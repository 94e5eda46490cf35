import { startOfToday } from "date-fns/startOfToday";
import type { PropsWithChildren, ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import { Text } from "../../../components/Text";
import { useAdapters } from "../../../services/useServices";
import type { TourDetails } from "../core/tourDetails";

interface PickerBoxProps extends PropsWithChildren {
  label: string;
  isInvalid: boolean;
}

function PickerBox({ label, isInvalid, children }: PickerBoxProps): ReactNode {
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="secondary" weight="semibold">
        {label}
      </Text>
      <View
        className={`min-h-[52px] flex-row items-center rounded-control border bg-surface px-3.5 ${isInvalid ? "border-danger-text" : "border-border"}`}
      >
        {children}
      </View>
    </View>
  );
}

export function StartTimeField({ control }: { control: Control<TourDetails> }): ReactNode {
  const { DateTimePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name: "startAt" });
  const pickerProps = { value: field.value, onChange: field.onChange };

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <PickerBox label="Date" isInvalid={fieldState.invalid}>
          <DateTimePicker
            {...pickerProps}
            mode="date"
            accessibilityLabel="Date"
            minimumDate={startOfToday()}
          />
        </PickerBox>
        <PickerBox label="Start time" isInvalid={fieldState.invalid}>
          <DateTimePicker {...pickerProps} mode="time" accessibilityLabel="Start time" />
        </PickerBox>
      </View>
      {fieldState.error && (
        <Text variant="secondary" color="danger-text" aria-live="polite">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
