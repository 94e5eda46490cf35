import { useLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

const TOUR_LINK_PATTERN = /\/tours\/[0-9a-f-]{36}/;

/** The router redirects a guest's tour link to sign-in. This opens it once access is granted. */
export function useTourLinkAfterSignIn(hasAccess: boolean): void {
  const url = useLinkingURL();
  const pendingPathRef = useRef<string | undefined>(undefined);

  const rememberLink = useEffectEvent((path: string) => {
    if (!hasAccess) pendingPathRef.current = path;
  });

  useEffect(() => {
    const path = url?.match(TOUR_LINK_PATTERN)?.[0];
    if (path !== undefined) rememberLink(path);
  }, [url]);

  useEffect(() => {
    if (!hasAccess || pendingPathRef.current === undefined) return;
    router.navigate(pendingPathRef.current, { withAnchor: true });
    pendingPathRef.current = undefined;
  }, [hasAccess]);
}
