import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { TourCardResponse } from "../../../api/generated";
import { getTourOptions } from "../../../api/generated/@tanstack/react-query.gen";
import { buildHistoryQueryOptions } from "../../chat/queries";
import { buildMembersQueryOptions } from "../queries";

const PREFETCH_OPTIONS = { staleTime: 10 * 60_000 };

/** Caches those of `tours` that the rider has joined or is invited to, so that they open offline. */
export function usePrefetchOwnTours(tours: readonly TourCardResponse[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { id, viewerStatus } of tours ?? []) {
      if (viewerStatus === "joined" || viewerStatus === "invited") {
        void queryClient.prefetchQuery({
          ...getTourOptions({ path: { tour_id: id } }),
          ...PREFETCH_OPTIONS,
        });
        void queryClient.prefetchQuery({ ...buildMembersQueryOptions(id), ...PREFETCH_OPTIONS });
      }
      if (viewerStatus === "joined") {
        void queryClient.prefetchQuery({ ...buildHistoryQueryOptions(id), ...PREFETCH_OPTIONS });
      }
    }
  }, [queryClient, tours]);
}
