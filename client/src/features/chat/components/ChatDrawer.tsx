import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Sheet } from "../../../components/overlays/Sheet";
import { suppressToasts } from "../../../components/overlays/toasts";
import type { LocatedSignal } from "../core/signals";
import { Conversation } from "./Conversation";

interface ChatDrawerProps {
  tourId: string;
  topOffset: number;
  onClose: () => void;
  onShowSignal: (signal: LocatedSignal) => void;
}

export function ChatDrawer({
  tourId,
  topOffset,
  onClose,
  onShowSignal,
}: ChatDrawerProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useFocusEffect(useCallback(() => suppressToasts(`chat/${tourId}`), [tourId]));

  return (
    <Sheet
      title="Chat"
      isTall
      // On a small phone, `topOffset` and the keyboard together leave no room for messages.
      topOffset={isKeyboardVisible ? undefined : topOffset}
      closeButtonSize="glove"
      onClose={onClose}
    >
      <Conversation
        tourId={tourId}
        isLive
        onShowSignal={(signal) => {
          onClose();
          onShowSignal(signal);
        }}
        onShowRider={(riderId) => {
          onClose();
          router.navigate(`/riders/${riderId}`);
        }}
      />
    </Sheet>
  );
}
