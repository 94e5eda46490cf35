import { router } from "expo-router";
import SignpostBig from "lucide-react-native/icons/signpost-big";
import type { ReactNode } from "react";

import { Screen } from "../src/components/Screen";
import { StateMessage } from "../src/components/states/StateMessage";

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <StateMessage
        icon={SignpostBig}
        title="This page isn’t available"
        message="The link may be incomplete, or it needs a newer version of Byway."
        action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
