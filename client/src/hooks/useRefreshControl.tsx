import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { showErrorToast } from "../components/overlays/toasts";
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
  const queryCache = useQueryClient().getQueryCache();

  async function refreshData(): Promise<void> {
    // A failed refetch resolves and leaves the cached data on screen, so only the cache reports it.
    const unsubscribe = queryCache.subscribe((event) => {
      if (event.type === "updated" && event.action.type === "error") {
        showErrorToast(event.action.error);
      }
    });
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
    unsubscribe();
  }

  return (
    <RefreshControl
      {...controlProps}
      // Offline, the refetch stays paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.muted}
      colors={[colors["accent-strong"]]}
      onRefresh={refreshData}
    />
  );
}
