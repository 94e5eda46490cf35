import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useConfirmation } from "../components/overlays/ConfirmationProvider";

interface GuardOptions {
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
}

/** Asks before any way of leaving the screen. Call the returned function once the save succeeds. */
export function useUnsavedChangesGuard({ hasUnsavedChanges, ...prompt }: GuardOptions): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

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
      onConfirm: leaveScreen,
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
