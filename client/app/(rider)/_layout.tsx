import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useIncomingPushes } from "../../src/features/notifications/hooks/useIncomingPushes";
import { useRefetchOnNavigation } from "../../src/navigation/useRefetchOnNavigation";

// Puts the tabs under a screen that a link opened, so that Back stays in the app.
export const unstable_settings = { anchor: "(tabs)" };

export default function RiderLayout(): ReactNode {
  useRefetchOnNavigation();
  useIncomingPushes();
  return <Stack screenOptions={{ headerShown: false }} />;
}
