import type { StampSpotResponse } from "../../../api/generated";
import { useAdapters } from "../../../services/useServices";
import type { CheckInItem } from "../../outbox/core/items";
import { useOutbox } from "../../outbox/hooks/useOutbox";

export function useCheckIn(): (spot: StampSpotResponse, fix: CheckInItem["fix"]) => void {
  const outbox = useOutbox();
  const { haptics } = useAdapters();
  return (spot, fix) => {
    // With the spot's id, a new attempt replaces a refused one.
    outbox.enqueueItem({
      type: "checkIn",
      id: spot.id,
      createdAt: new Date().toISOString(),
      spot,
      fix,
    });
    haptics.playSuccess();
  };
}
