import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { TourSummary } from "../../../api/generated";
import { getTourOptions } from "../../../api/generated/@tanstack/react-query.gen";
import { buildHistoryQueryOptions } from "../../chat/queries";
import { buildMembersQueryOptions, useUpcomingToursQuery } from "../queries";

const PREFETCH_OPTIONS = { staleTime: 10 * 60_000 };

function prefetchTour(queryClient: QueryClient, { id, viewerStatus }: TourSummary): void {
  const tourOptions = getTourOptions({ path: { tour_id: id } });
  void queryClient.prefetchQuery({ ...tourOptions, ...PREFETCH_OPTIONS });
  void queryClient.prefetchQuery({ ...buildMembersQueryOptions(id), ...PREFETCH_OPTIONS });
  if (viewerStatus === "joined") {
    void queryClient.prefetchQuery({ ...buildHistoryQueryOptions(id), ...PREFETCH_OPTIONS });
  }
}

/**
 * Caches the rider's upcoming tours, so that they open offline. Past tours are cached only once
 * opened, because their routes would evict these from the size-limited cache.
 */
export function usePrefetchUpcomingTours(): void {
  const queryClient = useQueryClient();
  const { data: tours, dataUpdatedAt } = useUpcomingToursQuery();
  // dataUpdatedAt repeats a failed or outdated prefetch when the list is refetched unchanged.
  useEffect(() => {
    for (const tour of tours ?? []) prefetchTour(queryClient, tour);
  }, [queryClient, tours, dataUpdatedAt]);
}
