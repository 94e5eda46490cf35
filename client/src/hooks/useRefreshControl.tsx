import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useIsOnline } from "../services/useServices";
import { useThemeColors } from "../theme/useThemeColors";

/** The `refreshControl` of a scroll view. It spins only for a pull, not for other refetches. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
  controlProps: Pick<RefreshControlProps, "enabled" | "progressViewOffset"> = {},
): ReactElement<RefreshControlProps> {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return (
    <RefreshControl
      {...controlProps}
      // Offline, the refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.muted}
      colors={[colors["accent-strong"]]}
      onRefresh={() => {
        setIsRefreshing(true);
        void refetch().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
