import type { ReactNode } from "react";
import { View } from "react-native";

import { REDUCED_MAX_FONT_SCALE, Text } from "./Text";

const SIZES = {
  small: { value: "subheading", unit: "caption" },
  medium: { value: "heading", unit: "secondary" },
  large: { value: "figure", unit: "secondary" },
  display: { value: "display", unit: "subheading" },
  hero: { value: "hero", unit: "title" },
} as const;

interface FigureProps {
  value: string;
  unit?: string;
  label?: string;
  size?: keyof typeof SIZES;
  className?: string;
}

/** Spread a `Quantity` into it: `<Figure {...formatRideTime(durationS)} label="Ride time" />`. */
export function Figure({ value, unit, label, size = "medium", className }: FigureProps): ReactNode {
  const variants = SIZES[size];
  return (
    <View
      accessible
      accessibilityLabel={[label, value, unit].filter(Boolean).join(" ")}
      className={className}
    >
      <View className="flex-row items-baseline gap-[3px]">
        <Text
          variant={variants.value}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {value}
        </Text>
        {unit !== undefined && (
          <Text
            variant={variants.unit}
            weight="semibold"
            color="muted"
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          >
            {unit}
          </Text>
        )}
      </View>
      {label !== undefined && (
        <Text variant="caption" color="muted">
          {label}
        </Text>
      )}
    </View>
  );
}
