import type { ReactNode } from "react";
import { View } from "react-native";

import { BackButton } from "./BackButton";
import { REDUCED_MAX_FONT_SCALE, Text } from "./Text";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: ScreenHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
      {leading}
      <View className="flex-1">
        <Text
          role="heading"
          variant={subtitle ? "cardTitle" : "subheading"}
          numberOfLines={1}
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
