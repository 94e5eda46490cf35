import type { QueryClient } from "@tanstack/react-query";

import type { TourCardResponse } from "../../api/generated";
import { getTourOptions } from "../../api/generated/@tanstack/react-query.gen";
import { buildMembersQueryOptions } from "./queries";

const staleTime = 10 * 60_000;

/** Caches a tour that the rider has joined or is invited to, so that it opens offline. */
export function prefetchOwnTour(
  queryClient: QueryClient,
  { id, viewerStatus }: TourCardResponse,
): void {
  if (viewerStatus !== "joined" && viewerStatus !== "invited") return;
  void queryClient.prefetchQuery({ ...getTourOptions({ path: { tour_id: id } }), staleTime });
  void queryClient.prefetchQuery({ ...buildMembersQueryOptions(id), staleTime });
}
