export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  accessibilityLabel: string;
  /** Receives `value` with only the part that `mode` names replaced. */
  onChange: (value: Date) => void;
}
