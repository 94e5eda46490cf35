import { Stack } from "expo-router";
import { type ReactNode, use } from "react";

import { SignedInContext } from "../services/useAccount";
import { useTourLinkAfterSignIn } from "./useTourLinkAfterSignIn";

/** A guest reaches only sign-in, and a rider without a nickname only Profile Setup. */
export function RootNavigator(): ReactNode {
  const user = use(SignedInContext)?.user;
  const hasProfile = user !== undefined && user.nickname !== null;
  useTourLinkAfterSignIn(hasProfile);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(rider)" />
      </Stack.Protected>
      <Stack.Protected guard={user?.nickname === null}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={user === undefined}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
