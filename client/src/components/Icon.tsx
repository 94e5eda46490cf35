import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "../theme/colors";
import { useThemeColors } from "../theme/useThemeColors";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  color = "foreground",
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
