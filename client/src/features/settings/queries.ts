import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { showToast } from "../../components/overlays/toasts";
import { useServices } from "../../services/useServices";

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({
    mutationFn: () => session.deleteAccount(),
    onSuccess: () => showToast("success", "Your account has been deleted."),
  });
}
