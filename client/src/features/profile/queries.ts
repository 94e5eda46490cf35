import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import {
  type CurrentUserResponse,
  getCurrentUser,
  type RidingTotalsResponse,
  updateCurrentUser,
} from "../../api/generated";
import {
  getCurrentUserQueryKey,
  getRidingTotalsOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { invalidateTags } from "../../api/queryClient";
import { useServices } from "../../services/useServices";
import type { PhotoUploads } from "../media/hooks/usePhotoUploads";
import type { ProfileDraft } from "./core/profileDraft";

/** Updates the session's user with changes that the rider made on another phone. */
export function useCurrentUserSync(): void {
  const { session } = useServices();
  useQuery({
    queryKey: getCurrentUserQueryKey(),
    queryFn: async ({ signal }) => {
      const { data: user } = await getCurrentUser({ signal });
      await session.updateUser(user);
      return user;
    },
    meta: { isPersisted: false },
  });
}

/** Refetches on each visit, because rides sync and tours end while the tab is hidden. */
export function useRidingTotalsQuery(): UseQueryResult<RidingTotalsResponse> {
  return useQuery({ ...getRidingTotalsOptions(), staleTime: 0, enabled: useIsFocused() });
}

/** Returns a function that refetches everything that the Profile tab shows. */
export function useRefreshProfile(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, "users", "stamps", "posts");
}

export function useSaveProfileMutation(
  uploads: PhotoUploads,
): UseMutationResult<CurrentUserResponse, Error, ProfileDraft> {
  const { session } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ nickname, bikeModel, photo }) => {
      const photoUrl = photo === null ? null : await uploads.resolvePhotoUrl(photo);
      const { data: user } = await updateCurrentUser({ body: { nickname, bikeModel, photoUrl } });
      return user;
    },
    onSuccess: async (user) => {
      // The nickname and the picture appear in posts, tours, courses and messages.
      void queryClient.invalidateQueries();
      await session.updateUser(user);
    },
    onError: uploads.discardExpiredUploads,
  });
}
