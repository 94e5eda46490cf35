import Lock from "lucide-react-native/icons/lock";
import Radio from "lucide-react-native/icons/radio";
import Users from "lucide-react-native/icons/users";

import type { MemberStatus, TourSummary, TourStatus, TourVisibility } from "../../../api/generated";
import type { BadgeProps } from "../../../components/Badge";

export const BADGE_BY_VISIBILITY: Record<TourVisibility, BadgeProps> = {
  public: { label: "Public" },
  friends: { label: "Friends", tone: "neutral", icon: Users },
  invite_only: { label: "Invite only", tone: "neutral", icon: Lock },
};

const BADGE_BY_TOUR_STATUS: Partial<Record<TourStatus, BadgeProps>> = {
  live: { label: "Live", icon: Radio },
  finished: { label: "Finished", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

export const BADGE_BY_MEMBER_STATUS: Partial<Record<MemberStatus, BadgeProps>> = {
  joined: { label: "Joined" },
  invited: { label: "Invited", tone: "warning" },
};

/** The tour's status outranks the viewer's. A planned tour has none for its host. */
export function getStatusBadge(
  tour: Pick<TourSummary, "status" | "hostId" | "viewerStatus">,
  viewerId: string,
): BadgeProps | undefined {
  if (tour.status !== "planned") return BADGE_BY_TOUR_STATUS[tour.status];
  if (tour.hostId === viewerId || tour.viewerStatus === null) return undefined;
  return BADGE_BY_MEMBER_STATUS[tour.viewerStatus];
}

export function getCardBadge(tour: TourSummary, viewerId: string): BadgeProps | undefined {
  if (tour.status === "planned" && tour.hostId === viewerId) return { label: "Hosting" };
  return getStatusBadge(tour, viewerId);
}
