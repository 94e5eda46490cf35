import { useQueryClient } from "@tanstack/react-query";

import { invalidateTags } from "../../api/queryClient";

/** Returns a function that refetches everything that the Home tab shows. */
export function useRefreshHome(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, "tours", "courses", "stamps", "notifications");
}
