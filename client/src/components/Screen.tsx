import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const SCROLL_END_SPACING = 16;

interface ScreenProps {
  children: ReactNode;
  /**
   * False where something else keeps clear of the home indicator: the tab bar, or content that
   * scrolls beneath it and ends with `useScrollEndPadding`.
   */
  hasBottomInset?: boolean;
}

/** Keeps its content clear of the system bars. Full-screen maps apply the insets themselves. */
export function Screen({ children, hasBottomInset = true }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 }}
    >
      {children}
    </View>
  );
}

/** The bottom padding with which scrolling content ends above the home indicator. */
export function useScrollEndPadding(): number {
  return useSafeAreaInsets().bottom + SCROLL_END_SPACING;
}
