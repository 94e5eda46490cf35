import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { REDUCED_MAX_FONT_SCALE, Text } from "./Text";
import { type Tone, TONES } from "./tones";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = "accent", icon }: BadgeProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${className}`}>
      {icon && <Icon icon={icon} color={color} size={13} strokeWidth={2.5} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}
