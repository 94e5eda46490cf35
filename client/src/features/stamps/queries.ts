import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  usePrefetchQuery,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  type CollectedStamp,
  createCheckIn,
  type StampTourResponse,
  type StampTourSummary,
} from "../../api/generated";
import {
  getStampTourOptions,
  listCollectedStampsInfiniteOptions,
  listStampToursInfiniteOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { CURSOR_PAGINATION, flattenPages } from "../../api/pagination";
import { invalidateTags } from "../../api/queryClient";
import { runDetached } from "../../core/logging";
import type { CheckInItem } from "../outbox/items";

export function useStampToursQuery(): UseInfiniteQueryResult<StampTourSummary[]> {
  return useInfiniteQuery({
    ...listStampToursInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useStampTourQuery(stampTourId: string): UseQueryResult<StampTourResponse> {
  return useQuery(getStampTourOptions({ path: { stamp_tour_id: stampTourId } }));
}

/** Spots often have no signal, so a stamp tour is cached as soon as it is listed. */
export function usePrefetchStampTour(stampTourId: string): void {
  usePrefetchQuery(getStampTourOptions({ path: { stamp_tour_id: stampTourId } }));
}

export function useCollectedStampsQuery(): UseInfiniteQueryResult<CollectedStamp[]> {
  return useInfiniteQuery({
    ...listCollectedStampsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export async function deliverCheckIn(queryClient: QueryClient, item: CheckInItem): Promise<void> {
  const { data: checkIn } = await createCheckIn({
    path: { spot_id: item.spot.id },
    body: { ...item.fix, createdAt: item.createdAt },
  });
  // The item leaves the outbox before the refetch ends, and its stamp has to stay visible.
  queryClient.setQueryData(
    getStampTourOptions({ path: { stamp_tour_id: item.spot.stampTourId } }).queryKey,
    (stampTour) => stampTour && { ...stampTour, checkIns: [...stampTour.checkIns, checkIn] },
  );
  runDetached("invalidateTags", invalidateTags(queryClient, "stamps"));
}
