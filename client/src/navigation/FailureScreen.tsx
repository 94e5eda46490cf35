import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";

import { StateMessage } from "../components/states/StateMessage";
import { ThemeRoot } from "../theme/ThemeRoot";

/** Replaces the whole app, so it depends on no provider. */
export function FailureScreen({ onRetry }: { onRetry: () => Promise<void> }): ReactNode {
  return (
    <ThemeRoot>
      <StateMessage
        icon={Wrench}
        tone="danger"
        title="Byway hit a problem"
        message="Your recordings and unsent messages are still on this phone."
        action={{ label: "Try again", onPress: () => void onRetry() }}
      />
    </ThemeRoot>
  );
}
