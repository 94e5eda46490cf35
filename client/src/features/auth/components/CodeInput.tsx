import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { Text } from "../../../components/Text";
import { CODE_LENGTH, extractCode } from "../core/signInInput";

interface CodeInputProps {
  code: string;
  /** Marks the cells after the server has refused a code. */
  isRejected: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the cells, so that autofill, paste and backspace work as usual. */
export function CodeInput({ code, isRejected, onChange }: CodeInputProps): ReactNode {
  function getBorderClassName(index: number): string {
    if (isRejected) return "border-danger-text";
    return index === code.length ? "border-accent-text" : "border-border";
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-16 flex-1 items-center justify-center rounded-control border-2 bg-surface ${getBorderClassName(index)}`}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        accessibilityLabel="Sign-in code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        // iOS delivers no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
