import { router } from "expo-router";
import type { ReactNode } from "react";

import { Sheet } from "../../../components/overlays/Sheet";
import type { Coordinate } from "../../../core/geometry";
import { Conversation } from "./Conversation";

interface ChatDrawerProps {
  tourId: string;
  onClose: () => void;
  onShowPosition: (position: Coordinate) => void;
}

export function ChatDrawer({ tourId, onClose, onShowPosition }: ChatDrawerProps): ReactNode {
  return (
    <Sheet title="Chat" isTall onClose={onClose}>
      <Conversation
        tourId={tourId}
        isLive
        onShowPosition={(position) => {
          onClose();
          onShowPosition(position);
        }}
        onShowRider={(riderId) => {
          onClose();
          router.navigate(`/riders/${riderId}`);
        }}
      />
    </Sheet>
  );
}
