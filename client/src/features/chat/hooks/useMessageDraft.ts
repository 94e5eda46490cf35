import { createStore, useStore } from "zustand";

import { defineAccountService } from "../../../services/account";
import { useAccount } from "../../../services/useAccount";

const getDraftStore = defineAccountService(() => createStore<Record<string, string>>(() => ({})));

/** Like `useState`, but the text outlives the chat screen and the drawer. */
export function useMessageDraft(tourId: string): [string, (text: string) => void] {
  const store = getDraftStore(useAccount());
  const draft = useStore(store, (draftByTourId) => draftByTourId[tourId] ?? "");
  return [draft, (text) => store.setState({ [tourId]: text })];
}
