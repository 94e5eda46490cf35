import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { countCharacters } from "../../core/text";
import { useThemeColors } from "../../theme/useThemeColors";
import { Icon } from "../Icon";
import { MAX_FONT_SCALE, Text } from "../Text";

export interface TextFieldProps extends Omit<TextInputProps, "maxLength"> {
  ref?: Ref<TextInput>;
  /** Without it, pass `accessibilityLabel`. */
  label?: string;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** For a caller that shows the error itself. */
  isInvalid?: boolean;
  /** Shows a counter. Longer text is kept, so that pasting never drops the end of it. */
  maxCharacterCount?: number;
  /** Rounds the ends, for search and message fields. */
  isPill?: boolean;
  trailing?: ReactNode;
}

function getBorderClassName(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return "border-danger-text";
  return isFocused ? "border-accent-text" : "border-border";
}

export function TextField({
  label,
  icon,
  hint,
  error,
  isInvalid = error !== undefined,
  maxCharacterCount,
  isPill = false,
  trailing,
  className = "",
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? "");
  const note = error ?? hint;
  // Padding scrolls with the text, so only a margin keeps scrolled lines off the border.
  const pillHeightClassName =
    inputProps.multiline && inputProps.value ? "my-2 max-h-24 min-h-7 py-1" : "min-h-11 py-3";
  const boxHeightClassName = inputProps.multiline ? "min-h-28 py-3.5" : "min-h-[50px] py-2";

  return (
    <View className={`gap-1.5 ${className}`}>
      {label !== undefined && (
        <View className="flex-row items-baseline justify-between">
          <Text variant="secondary" weight="semibold">
            {label}
          </Text>
          {maxCharacterCount !== undefined && characterCount > 0 && (
            <Text
              variant="caption"
              color={characterCount > maxCharacterCount ? "danger-text" : "muted"}
            >
              {characterCount} / {maxCharacterCount}
            </Text>
          )}
        </View>
      )}
      <View
        className={`flex-row items-center gap-2 border bg-surface pl-3.5 ${trailing ? "" : "pr-3.5"} ${isPill ? "rounded-sheet" : "rounded-control"} ${getBorderClassName(isInvalid, isFocused)}`}
      >
        {icon && <Icon icon={icon} color="muted" size={18} />}
        <TextInput
          accessibilityLabel={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.muted}
          cursorColor={colors["accent-text"]}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 font-regular text-[16px] text-foreground ${isPill ? pillHeightClassName : boxHeightClassName}`}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text variant="secondary" color={error ? "danger-text" : "muted"} aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}
