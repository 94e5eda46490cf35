import { Appearance } from "react-native";
import { createStore, useStore } from "zustand";

import { COLORS_BY_THEME, type ThemeColors, type ThemeName } from "./colors";

// One system subscription serves all components, so that they change theme in the same render.
const appearanceStore = createStore(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => appearanceStore.setState({ colorScheme }));

export function useThemeName(): ThemeName {
  return useStore(appearanceStore, ({ colorScheme }) =>
    colorScheme === "dark" ? "dark" : "light",
  );
}

/** For props that take a color value. Views use the classes of the same names. */
export function useThemeColors(): ThemeColors {
  return COLORS_BY_THEME[useThemeName()];
}
