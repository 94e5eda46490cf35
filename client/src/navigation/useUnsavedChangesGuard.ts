import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";

import { useConfirmation } from "../components/overlays/ConfirmationProvider";
import { showToast } from "../components/overlays/toasts";

interface GuardOptions {
  hasUnsavedChanges: boolean;
  /** True while the request that saves the changes is in flight, which a discard cannot undo. */
  isSaving: boolean;
  title: string;
  message: string;
}

/** Asks before any way of leaving the screen. Call the returned function once the save succeeds. */
export function useUnsavedChangesGuard({
  hasUnsavedChanges,
  isSaving,
  ...prompt
}: GuardOptions): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);
  // A ref, because the request can start while the confirmation is open.
  const isSavingRef = useRef(isSaving);
  useEffect(() => {
    isSavingRef.current = isSaving;
  }, [isSaving]);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      leaveScreen();
      return;
    }
    requestConfirmation({
      ...prompt,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      onConfirm: () => {
        if (isSavingRef.current)
          showToast("info", "Too late to discard: it’s already being saved.");
        else leaveScreen();
      },
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
