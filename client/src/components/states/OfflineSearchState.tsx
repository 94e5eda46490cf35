import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { StateMessage } from "./StateMessage";

/** Replaces the results of a paused search, which still belong to the previous text. */
export function OfflineSearchState(): ReactNode {
  return (
    <StateMessage
      icon={WifiOff}
      tone="warning"
      title="No connection"
      message="The search runs as soon as you’re back online."
    />
  );
}
