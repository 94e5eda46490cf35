import type { ReactNode } from "react";

import { Screen } from "../src/components/Screen";
import { UnavailableState } from "../src/components/states/UnavailableState";

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <UnavailableState subject="page" />
    </Screen>
  );
}
