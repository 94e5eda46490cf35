import Lock from "lucide-react-native/icons/lock";
import Radio from "lucide-react-native/icons/radio";

import type { MemberStatus, TourSummary, TourStatus, TourVisibility } from "../../../api/generated";
import type { BadgeProps } from "../../../components/Badge";

export const BADGE_BY_VISIBILITY: Record<TourVisibility, BadgeProps> = {
  public: { label: "Public" },
  friends: { label: "Friends", tone: "neutral" },
  invite_only: { label: "Invite only", tone: "neutral", icon: Lock },
};

export const BADGE_BY_TOUR_STATUS: Partial<Record<TourStatus, BadgeProps>> = {
  live: { label: "Live", icon: Radio },
  finished: { label: "Finished", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

export const BADGE_BY_MEMBER_STATUS: Partial<Record<MemberStatus, BadgeProps>> = {
  joined: { label: "Joined" },
  invited: { label: "Invited", tone: "warning" },
};

/** A card has room for one badge, and the tour's status outranks the viewer's. */
export function getCardBadge(tour: TourSummary, viewerId: string): BadgeProps | undefined {
  if (tour.status !== "planned") return BADGE_BY_TOUR_STATUS[tour.status];
  if (tour.hostId === viewerId) return { label: "Hosting" };
  return tour.viewerStatus === null ? undefined : BADGE_BY_MEMBER_STATUS[tour.viewerStatus];
}
