import { QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { createQueryClient } from "../api/queryClient";
import { SignedInContext } from "./useAccount";
import { useServices } from "./useServices";

/** Provides the signed-in account and its query cache, or an empty cache for a guest. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const state = useStore(useServices().session.store);
  const [guestQueryClient] = useState(createQueryClient);
  const signedInState = state.status === "signedIn" ? state : null;

  return (
    <SignedInContext value={signedInState}>
      <QueryClientProvider client={signedInState?.account.queryClient ?? guestQueryClient}>
        {children}
      </QueryClientProvider>
    </SignedInContext>
  );
}
