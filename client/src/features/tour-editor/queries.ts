import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import {
  computeRoute,
  createTour,
  getNearestPlace,
  type PlaceResponse,
  type RouteResponse,
  type TourCreateRequest,
  type TourResponse,
  updateTour,
} from "../../api/generated";
import { getTourOptions, searchPlacesOptions } from "../../api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "../../api/queryClient";
import type { Coordinate } from "../../core/geometry";
import { useAdapters } from "../../services/useServices";
import { buildPointName, type DraftWaypoint, type NamedWaypoint } from "./core/waypoints";

// These results change only with a new import, and are of no use after the editor closes.
const LOOKUP_OPTIONS = { staleTime: Infinity, gcTime: 60_000, meta: { isPersisted: false } };

/** Each list of points is its own query, so a late response never replaces a newer route. */
export function useRouteQuery(waypoints: readonly Coordinate[]): UseQueryResult<RouteResponse> {
  const points = waypoints.map(({ lat, lon }) => ({ lat, lon }));
  return useQuery({
    ...LOOKUP_OPTIONS,
    queryKey: ["route", points],
    queryFn: async ({ signal }) => (await computeRoute({ body: { points }, signal })).data,
    enabled: points.length >= 2,
  });
}

export function usePlaceSearchQuery(
  text: string,
  origin: Coordinate | null,
): UseQueryResult<PlaceResponse[]> {
  return useQuery({
    ...searchPlacesOptions({ query: { q: text, lat: origin?.lat, lon: origin?.lon } }),
    ...LOOKUP_OPTIONS,
    placeholderData: keepPreviousData,
  });
}

/** Gives each waypoint without a name that of its nearest place, once the server has answered. */
export function useNamedWaypoints(waypoints: readonly DraftWaypoint[]): NamedWaypoint[] {
  return useQueries({
    queries: waypoints.map(({ id, name, lat, lon }) => ({
      ...LOOKUP_OPTIONS,
      queryKey: ["nearestPlace", id, lat, lon],
      queryFn: async () => (await getNearestPlace({ query: { lat, lon } })).data,
      enabled: name === undefined,
    })),
    combine: (results) =>
      waypoints.map((waypoint, index) => ({
        ...waypoint,
        name: waypoint.name ?? buildPointName(waypoint, results[index]?.data ?? null),
      })),
  });
}

/** Updates the tour `tourId`, or creates a tour when it is undefined. */
export function useSaveTourMutation(
  tourId: string | undefined,
): UseMutationResult<TourResponse, Error, TourCreateRequest> {
  const queryClient = useQueryClient();
  const { createUuid } = useAdapters();
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [newTourId] = useState(() => createUuid());

  return useMutation({
    mutationFn: async (body) => {
      const request =
        tourId === undefined
          ? createTour({ body: { ...body, id: newTourId } })
          : updateTour({ path: { tour_id: tourId }, body });
      return (await request).data;
    },
    onSuccess: (tour) => {
      queryClient.setQueryData(getTourOptions({ path: { tour_id: tour.id } }).queryKey, tour);
      // A tour that is planned from a course raises that course's use count.
      void invalidateTags(queryClient, "tours", "courses");
    },
  });
}
