import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  createBlock,
  createReport,
  deleteBlock,
  type ReportRequest,
  type UserSummary,
} from "../../api/generated";
import { listBlockedRidersOptions } from "../../api/generated/@tanstack/react-query.gen";
import { showErrorToast, showToast } from "../../components/overlays/toasts";

export function useBlockedRidersQuery(): UseQueryResult<UserSummary[]> {
  return useQuery(listBlockedRidersOptions());
}

export function useBlockMutation(rider: UserSummary): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createBlock({ path: { rider_id: rider.id } }),
    onSuccess: () => {
      showToast("success", `${rider.nickname} is blocked.`);
      // A block changes almost every list. Not awaited, since the refetch unmounts the caller.
      void queryClient.invalidateQueries();
    },
  });
}

export function useUnblockMutation(rider: UserSummary): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteBlock({ path: { rider_id: rider.id } }),
    onError: (error) => showErrorToast(error),
    onSuccess: async () => {
      showToast("success", `${rider.nickname} is unblocked.`);
      await queryClient.invalidateQueries();
    },
  });
}

export function useCreateReportMutation(): UseMutationResult<unknown, Error, ReportRequest> {
  return useMutation({ mutationFn: (body) => createReport({ body }) });
}
