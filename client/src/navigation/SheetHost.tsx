import { PortalHost } from "@gorhom/portal";
import { type ReactNode, use } from "react";

import { SignedInContext } from "../services/useAccount";

/**
 * Renders the open sheets above the navigator. It unmounts together with the account, because a
 * portal keeps its content for one more render than the screen that opened it.
 */
export function SheetHost(): ReactNode {
  const isSignedIn = use(SignedInContext) !== null;
  return isSignedIn && <PortalHost name="root" />;
}
