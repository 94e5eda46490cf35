import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "../theme/colors";
import { FONT_FAMILIES } from "../theme/fonts";
import { useThemeColors } from "../theme/useThemeColors";

/** The largest system text size that the layouts are designed for. */
export const MAX_FONT_SCALE = 1.5;
/** The limit for text that is already large, or that shares one line with controls. */
export const REDUCED_MAX_FONT_SCALE = 1.15;
const MIN_LARGE_FONT_SIZE = 20;

const VARIANTS = {
  hero: { fontSize: 72, lineHeight: 80, weight: "bold" },
  display: { fontSize: 44, lineHeight: 52, weight: "bold" },
  figure: { fontSize: 32, lineHeight: 38, weight: "bold" },
  title: { fontSize: 30, lineHeight: 36, weight: "bold" },
  heading: { fontSize: 24, lineHeight: 29, weight: "bold" },
  subheading: { fontSize: 20, lineHeight: 26, weight: "bold" },
  cardTitle: { fontSize: 18, lineHeight: 23, weight: "bold" },
  body: { fontSize: 16, lineHeight: 22, weight: "regular" },
  secondary: { fontSize: 14, lineHeight: 19, weight: "regular" },
  caption: { fontSize: 13, lineHeight: 17, weight: "regular" },
} as const;

type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_FAMILIES;
}

/** Sets the font, size and color. `className` is for layout and alignment. */
export function Text({
  variant = "body",
  color = "foreground",
  weight = VARIANTS[variant].weight,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useThemeColors();
  const { fontSize, lineHeight } = VARIANTS[variant];
  const typography = { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight] };
  return (
    <NativeText
      maxFontSizeMultiplier={
        fontSize >= MIN_LARGE_FONT_SIZE ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[typography, { color: colors[color] }, style]}
    />
  );
}
