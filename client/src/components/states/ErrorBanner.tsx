import type { ReactNode } from "react";

import { getErrorMessage } from "../../api/errors";
import { Banner } from "../Banner";

/** Shows a mutation's `error`, if it has one. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  return error && <Banner tone="danger" message={getErrorMessage(error)} />;
}
