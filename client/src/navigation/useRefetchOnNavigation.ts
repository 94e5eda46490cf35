import { useQueryClient } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect } from "react";

const MAX_DATA_AGE_MS = 15_000;

/** Tabs and covered screens stay mounted, so returning to one would not refetch its queries. */
export function useRefetchOnNavigation(): void {
  const queryClient = useQueryClient();
  const pathname = usePathname();
  useEffect(() => {
    void queryClient.refetchQueries(
      { type: "active", stale: true, predicate: (query) => query.isStaleByTime(MAX_DATA_AGE_MS) },
      { cancelRefetch: false },
    );
  }, [queryClient, pathname]);
}
