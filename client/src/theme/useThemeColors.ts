import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { COLORS_BY_THEME, type ThemeColors, type ThemeName } from "./colors";

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getThemeName(): ThemeName {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

export function useThemeName(): ThemeName {
  return useSyncExternalStore(subscribeToAppearance, getThemeName);
}

/** For props that take a color value. Views use the classes of the same names. */
export function useThemeColors(): ThemeColors {
  return COLORS_BY_THEME[useThemeName()];
}
