import { createContext, use } from "react";

import type { CurrentUserResponse } from "../api/generated";
import type { Account } from "./account";
import type { SignedInState } from "./session";

export const SignedInContext = createContext<SignedInState | null>(null);

function useSignedInState(): SignedInState {
  const state = use(SignedInContext);
  if (state === null) throw new Error("A screen that requires an account rendered without one");
  return state;
}

export function useAccount(): Account {
  return useSignedInState().account;
}

export function useCurrentUser(): CurrentUserResponse {
  return useSignedInState().user;
}
