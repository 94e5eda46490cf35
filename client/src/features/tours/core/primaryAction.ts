import { isBefore } from "date-fns/isBefore";

import type { TourOrPreviewResponse } from "../../../api/generated";
import { getEarliestStartTime, hasEnded } from "./schedule";

export type PrimaryAction =
  | "join"
  | "requestToJoin"
  | "withdrawRequest"
  | "acceptInvitation"
  | "openChat"
  | "inviteFriends"
  | "startRide"
  | "joinRide"
  | "rideAgain";

function getActionOfMember(
  tour: TourOrPreviewResponse,
  viewerId: string,
  now: number,
): PrimaryAction {
  if (tour.status === "live") return "joinRide";
  if (tour.hostId !== viewerId) return "openChat";
  return isBefore(now, getEarliestStartTime(tour)) ? "inviteFriends" : "startRide";
}

export function getPrimaryAction(
  tour: TourOrPreviewResponse,
  viewerId: string,
  now: number,
): PrimaryAction | null {
  if (hasEnded(tour)) return tour.access === "full" ? "rideAgain" : null;
  switch (tour.viewerStatus) {
    case "joined":
      return getActionOfMember(tour, viewerId, now);
    case "invited":
      return "acceptInvitation";
    case "removed":
      return null;
    case "requested":
      return tour.visibility === "invite_only" ? "withdrawRequest" : "join";
    case "left":
    case null:
      return tour.visibility === "invite_only" ? "requestToJoin" : "join";
  }
}
