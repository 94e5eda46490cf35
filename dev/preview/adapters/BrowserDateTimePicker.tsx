import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import type { ReactNode } from "react";

import type { DateTimePickerProps } from "../../../client/src/ports/DateTimePicker";
import { FONT_FAMILIES } from "../../../client/src/theme/fonts";
import { useThemeColors, useThemeName } from "../../../client/src/theme/useThemeColors";

const DATE_FORMAT = "yyyy-MM-dd";
const TIME_FORMAT = "HH:mm";

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const parts = { date: format(value, DATE_FORMAT), time: format(value, TIME_FORMAT) };

  function handleInput(text: string): void {
    const nextParts = { ...parts, [mode]: text };
    const nextValue = parse(
      `${nextParts.date} ${nextParts.time}`,
      `${DATE_FORMAT} ${TIME_FORMAT}`,
      value,
    );
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={parts[mode]}
      min={mode === "date" && minimumDate ? format(minimumDate, DATE_FORMAT) : undefined}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        height: 48,
        background: "none",
        color: colors.foreground,
        colorScheme: themeName,
        font: `16px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
