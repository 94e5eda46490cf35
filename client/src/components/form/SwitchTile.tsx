import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../Icon";
import { REDUCED_MAX_FONT_SCALE, Text } from "../Text";
import { TONES } from "../tones";
import { Touchable } from "../Touchable";

interface SwitchTileProps {
  title: string;
  icon: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A glove-sized switch that shares a row with others. */
export function SwitchTile({ title, icon, value, onValueChange }: SwitchTileProps): ReactNode {
  const { className, color } = TONES[value ? "accent" : "neutral"];
  return (
    <Touchable
      role="switch"
      accessibilityLabel={title}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      className={`min-h-16 flex-1 items-center justify-center gap-0.5 rounded-control px-2 ${className}`}
    >
      <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {title}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} color={color} />
        <Text variant="cardTitle" color={color} maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
          {value ? "On" : "Off"}
        </Text>
      </View>
    </Touchable>
  );
}
