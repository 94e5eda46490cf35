import { useStore } from "zustand";

import type { TourMemberResponse } from "../../../api/generated";
import type { Coordinate } from "../../../core/geometry";
import { useAccount } from "../../../services/useAccount";
import { useVoiceState } from "../../voice/hooks/useVoice";
import { estimateCoordinate } from "../core/deadReckoning";
import type { MapFocus } from "../core/mapFocus";
import { selectMarkerUserIds } from "../core/markerSelection";
import { formatAgeInMinutes, formatPositionAge, isPositionStale } from "../core/riders";
import type { RideTracker } from "../rideTracker";

/** `lat` and `lon` are separate fields, so that a memoized marker compares them by value. */
export interface MemberMarkerState extends Coordinate {
  member: TourMemberResponse;
  /** "Jordi · now". */
  label: string;
  isFocused: boolean;
  isSpeaking: boolean;
  isFirstOrLast: boolean;
  /** "2 min", or null while the position is current. */
  staleAge: string | null;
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
  const markerUserIds = selectMarkerUserIds(riders, focusedUserId);
  const firstAndLastUserIds = [markerUserIds.at(0), markerUserIds.at(-1)];
  const ownFixTime = riders.get(ownUserId)?.position.ts;

  return members
    .filter(({ userId }) => userId !== ownUserId && markerUserIds.includes(userId))
    .flatMap((member) => {
      const rider = riders.get(member.userId);
      if (rider === undefined) return [];
      return {
        ...estimateCoordinate(rider, { route: tracker.route, ownFixTime, now }),
        member,
        label: `${member.user.nickname} · ${formatPositionAge(rider.position, now)}`,
        isFocused: member.userId === focusedUserId,
        isSpeaking: speakerIds.includes(member.userId),
        isFirstOrLast: firstAndLastUserIds.includes(member.userId),
        staleAge: isPositionStale(rider.position, now)
          ? formatAgeInMinutes(rider.position, now)
          : null,
      };
    });
}
