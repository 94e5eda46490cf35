import SignpostBig from "lucide-react-native/icons/signpost-big";
import type { ReactNode } from "react";

import { navigateBack } from "../../navigation/navigateBack";
import { StateMessage } from "./StateMessage";

/** `subject` is the rider's word for the target, such as "tour". */
export function UnavailableState({ subject }: { subject: string }): ReactNode {
  return (
    <StateMessage
      icon={SignpostBig}
      tone="neutral"
      title={`This ${subject} isn’t available`}
      message="It may have been deleted, or it’s private."
      action={{ label: "Go back", variant: "secondary", onPress: navigateBack }}
    />
  );
}
