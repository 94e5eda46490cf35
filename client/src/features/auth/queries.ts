import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { createSession, requestSignInCode, type SignInRequest } from "../../api/generated";
import { useServices } from "../../services/useServices";

export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email) => requestSignInCode({ body: { email } }) });
}

export function useSignInMutation(): UseMutationResult<void, Error, SignInRequest> {
  const { session } = useServices();
  return useMutation({
    mutationFn: async (body) => {
      const { data: credentials } = await createSession({ body });
      await session.signIn(credentials);
    },
  });
}
