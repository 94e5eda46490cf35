import { useStore } from "zustand";

import type { TourMemberResponse } from "../../../api/generated";
import { useAccount } from "../../../services/useAccount";
import { useVoiceState } from "../../voice/hooks/useVoice";
import type { MapFocus } from "../core/mapFocus";
import { selectMarkerUserIds } from "../core/markerSelection";
import { formatPositionAge, isPositionStale, type RiderPosition } from "../core/riders";
import type { RideTracker } from "../rideTracker";

export interface MemberMarkerState {
  member: TourMemberResponse;
  position: RiderPosition;
  /** "Jordi · now". */
  label: string;
  isFocused: boolean;
  isSpeaking: boolean;
  isStale: boolean;
}

/** What the map shows of the other members. */
export function useMemberMarkerStates(
  tracker: RideTracker,
  members: readonly TourMemberResponse[],
  focus: MapFocus,
): MemberMarkerState[] {
  const { userId: ownUserId } = useAccount();
  const { riders, now } = useStore(tracker.store);
  const speakerIds = useVoiceState((state) => state.speakerIds);
  const focusedUserId = focus.kind === "rider" ? focus.userId : ownUserId;
  const markerUserIds = new Set(selectMarkerUserIds(riders, focusedUserId));

  return members
    .filter(({ userId }) => userId !== ownUserId && markerUserIds.has(userId))
    .flatMap((member) => {
      const position = riders.get(member.userId)?.position;
      if (position === undefined) return [];
      return {
        member,
        position,
        label: `${member.user.nickname} · ${formatPositionAge(position, now)}`,
        isFocused: member.userId === focusedUserId,
        isSpeaking: speakerIds.includes(member.userId),
        isStale: isPositionStale(position, now),
      };
    });
}
