import { Redirect, router } from "expo-router";
import SignpostBig from "lucide-react-native/icons/signpost-big";
import { type ReactNode, use } from "react";

import { Screen } from "../components/Screen";
import { StateMessage } from "../components/states/StateMessage";
import { SignedInContext } from "../services/useAccount";

export function NotFoundScreen(): ReactNode {
  const user = use(SignedInContext)?.user;
  // The router ignores navigation to Home until the rider has a profile.
  if (user === undefined) return <Redirect href="/sign-in" />;
  if (user.nickname === null) return <Redirect href="/profile-setup" />;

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
