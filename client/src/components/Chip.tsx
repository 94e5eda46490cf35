import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { REDUCED_MAX_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** When set, the chip is one tab of a row. When omitted, it is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const color = isSelected ? "background" : "foreground";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "tab"}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? "border-foreground bg-foreground" : "border-border bg-surface"}`}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
