import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useRefetchOnNavigation } from "../../src/navigation/useRefetchOnNavigation";

// Puts the tabs under a screen that a link opened, so that Back stays in the app.
export const unstable_settings = { anchor: "(tabs)" };

export default function RiderLayout(): ReactNode {
  useRefetchOnNavigation();
  return <Stack screenOptions={{ headerShown: false }} />;
}
