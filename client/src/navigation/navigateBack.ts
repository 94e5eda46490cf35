import { type Href, router } from "expo-router";

/** A screen that a link opened has no history, so Back leads to its parent instead. */
export function navigateBack(parentHref: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(parentHref);
}
