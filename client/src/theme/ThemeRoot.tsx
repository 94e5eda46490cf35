import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { type PropsWithChildren, type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { useThemeColors, useThemeName } from "./useThemeColors";

/** Defines the variables behind the color classes, and the navigator's background. */
export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const colors = useThemeColors();
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme;
  const navigationTheme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }),
    [baseTheme, colors],
  );
  const colorVariables = useMemo(() => {
    const entries = Object.entries(colors).map(
      ([name, value]) => [`--color-${name}`, value] as const,
    );
    return vars(Object.fromEntries(entries));
  }, [colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <View style={colorVariables} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeProvider>
  );
}
