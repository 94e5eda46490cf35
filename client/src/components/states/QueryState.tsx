import type { UseQueryResult } from "@tanstack/react-query";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getErrorMessage, isNotFoundError } from "../../api/errors";
import { useIsOnline } from "../../services/useServices";
import { StateMessage } from "./StateMessage";
import { UnavailableState } from "./UnavailableState";

export interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, "data" | "error"> & {
    refetch: () => Promise<unknown>;
  };
  skeleton: ReactNode;
  /** The rider's word for what was requested, for when it is deleted or private. */
  subject?: string;
  /** Replaces the full-size error and offline messages. */
  errorState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included, or the state that explains its absence. */
export function QueryState<Data>({
  query,
  skeleton,
  subject = "page",
  errorState,
  children,
}: QueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();

  if (isNotFoundError(query.error)) return <UnavailableState subject={subject} />;
  if (query.data !== undefined) return children(query.data);
  if (errorState && (!isOnline || query.error)) return errorState;
  if (!isOnline) {
    return (
      <StateMessage
        icon={WifiOff}
        tone="warning"
        title="No connection"
        message="This isn’t saved on your phone yet. It loads as soon as you’re back online."
      />
    );
  }
  if (query.error) {
    return (
      <StateMessage
        icon={CloudAlert}
        tone="danger"
        title="That didn’t load"
        message={getErrorMessage(query.error)}
        action={{ label: "Retry", variant: "secondary", onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      className="shrink grow overflow-hidden"
    >
      {skeleton}
    </View>
  );
}
