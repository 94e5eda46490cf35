import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";

const APPEARANCES = {
  guiding: { className: "border-accent-strong bg-accent-strong", color: "on-dark" },
  warning: { className: "border-warning bg-warning-soft", color: "warning-text" },
  neutral: { className: "border-border bg-surface", color: "foreground" },
} as const;

interface GuidanceCardProps {
  appearance: keyof typeof APPEARANCES;
  icon: LucideIcon;
  iconRotationDegrees?: number;
  headline: string;
  detail: string;
}

export function GuidanceCard({
  appearance,
  icon,
  iconRotationDegrees = 0,
  headline,
  detail,
}: GuidanceCardProps): ReactNode {
  const { className, color } = APPEARANCES[appearance];
  return (
    <View
      accessible
      testID="guidance"
      className={`flex-row items-center gap-4 rounded-card border px-4 py-2.5 ${className}`}
    >
      <View style={{ transform: [{ rotate: `${iconRotationDegrees}deg` }] }}>
        <Icon icon={icon} color={color} size={44} strokeWidth={2.5} />
      </View>
      <View className="flex-1">
        <Text
          variant="figure"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {headline}
        </Text>
        <Text
          variant="cardTitle"
          weight="medium"
          color={color}
          numberOfLines={3}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {detail}
        </Text>
      </View>
    </View>
  );
}
