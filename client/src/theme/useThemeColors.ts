import { useColorScheme } from "react-native";

import { COLORS_BY_THEME, type ThemeColors, type ThemeName } from "./colors";

export function useThemeName(): ThemeName {
  return useColorScheme() === "dark" ? "dark" : "light";
}

/** For props that take a color value. Views use the classes of the same names. */
export function useThemeColors(): ThemeColors {
  return COLORS_BY_THEME[useThemeName()];
}
