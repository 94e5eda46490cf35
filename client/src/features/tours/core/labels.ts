import type { TourOrPreviewResponse, UserSummary } from "../../../api/generated";
import { formatDay, formatTimeOfDay } from "../../../core/dates";
import type { PrimaryAction } from "./primaryAction";
import { getEarliestStartTime } from "./schedule";

export function describeHost(host: UserSummary | null, viewerId: string): string {
  if (host === null) return "The host left Byway";
  return `Hosted by ${host.id === viewerId ? "you" : host.nickname}`;
}

/** One line above the primary action, for a state that its label alone does not explain. */
export function getActionHint(
  tour: TourOrPreviewResponse,
  action: PrimaryAction | null,
  isRiding: boolean,
): string | null {
  const hostName = tour.host?.nickname ?? "The host";
  if (tour.status === "cancelled") return "This tour was cancelled.";
  switch (action) {
    case "acceptInvitation":
      return `${hostName} invited you to ride along.`;
    case "withdrawRequest":
      return `${hostName} hasn’t answered yet.`;
    case "openChat":
      return `You’re in. ${hostName} will start the ride.`;
    case "inviteFriends": {
      const startTime = getEarliestStartTime(tour);
      return `You can start from ${formatTimeOfDay(startTime)} on ${formatDay(startTime)}.`;
    }
    case "joinRide":
      return isRiding
        ? "The group sees your position until you leave the ride."
        : "Joining shares your position with the group.";
    case null:
      return tour.status === "finished"
        ? "This tour has finished."
        : "The host removed you from this tour.";
    default:
      return null;
  }
}

/** Says why the primary action is disabled offline. Undefined if it is not. */
export function getOfflineDetail(action: PrimaryAction | null): string | undefined {
  switch (action) {
    case "join":
    case "requestToJoin":
    case "acceptInvitation":
      return "joining needs a connection";
    case "withdrawRequest":
      return "withdrawing needs a connection";
    case "startRide":
      return "starting the ride needs a connection";
    case "rideAgain":
      return "creating a tour needs a connection";
    default:
      return undefined;
  }
}
