import type { TourResponse } from "../../../api/generated";

export type MenuItem = "edit" | "copy" | "exportGpx" | "leave" | "cancel" | "finish";

export function listMenuItems(tour: TourResponse, viewerId: string): MenuItem[] {
  const commonItems: MenuItem[] = ["copy", "exportGpx"];
  if (tour.hostId !== viewerId) {
    return tour.viewerStatus === "joined" ? [...commonItems, "leave"] : commonItems;
  }
  if (tour.status === "planned") return ["edit", ...commonItems, "cancel"];
  return tour.status === "live" ? [...commonItems, "finish"] : commonItems;
}
