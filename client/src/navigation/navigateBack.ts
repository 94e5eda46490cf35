import { router } from "expo-router";

/** Opens Home if there is no earlier screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
