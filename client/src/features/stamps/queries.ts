import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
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
import {
  CURSOR_PAGINATION,
  flattenPages,
  prependPageItem,
  updatePageItems,
} from "../../api/pagination";
import { invalidateTags } from "../../api/queryClient";
import type { CheckInItem } from "../outbox/core/items";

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
  // Unlike usePrefetchQuery, this repeats a failed request when the connection returns.
  useQuery({
    ...getStampTourOptions({ path: { stamp_tour_id: stampTourId } }),
    enabled: (query) => query.state.data === undefined,
    notifyOnChangeProps: [],
  });
}

export function useCollectedStampsQuery(): UseInfiniteQueryResult<CollectedStamp[]> {
  return useInfiniteQuery({
    ...listCollectedStampsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

function addStampToDetail(queryClient: QueryClient, { spot, ...checkIn }: CollectedStamp): void {
  queryClient.setQueryData(
    getStampTourOptions({ path: { stamp_tour_id: spot.stampTourId } }).queryKey,
    (stampTour) => stampTour && { ...stampTour, checkIns: [...stampTour.checkIns, checkIn] },
  );
}

function addStampToList(queryClient: QueryClient, { spot }: CollectedStamp): void {
  const updateSummary = (summary: StampTourSummary): StampTourSummary =>
    summary.id === spot.stampTourId
      ? { ...summary, stampedSpotOrders: [...summary.stampedSpotOrders, spot.order] }
      : summary;
  queryClient.setQueryData(listStampToursInfiniteOptions().queryKey, (data) =>
    updatePageItems(data, (summaries) => summaries.map(updateSummary)),
  );
}

function addStampToCollection(queryClient: QueryClient, stamp: CollectedStamp): void {
  queryClient.setQueryData(listCollectedStampsInfiniteOptions().queryKey, (data) =>
    prependPageItem(data, stamp),
  );
}

export async function deliverCheckIn(queryClient: QueryClient, item: CheckInItem): Promise<void> {
  const { data: checkIn } = await createCheckIn({
    path: { spot_id: item.spot.id },
    body: { ...item.fix, createdAt: item.createdAt },
  });
  // The item now leaves the outbox, and its stamp has to stay visible even if a refetch fails.
  const stamp = { ...checkIn, spot: item.spot };
  addStampToDetail(queryClient, stamp);
  addStampToList(queryClient, stamp);
  addStampToCollection(queryClient, stamp);
  void invalidateTags(queryClient, "stamps");
}
