import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ScreenProps {
  children: ReactNode;
  /** The tab bar already keeps clear of the home indicator. */
  isTab?: boolean;
}

/** Keeps its content clear of the system bars. Full-screen maps apply the insets themselves. */
export function Screen({ children, isTab = false }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      {children}
    </View>
  );
}
