import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import type { TourResponse } from "../../../api/generated";
import { PermissionPrompt } from "../../../components/states/PermissionPrompt";
import { usePermissionStatus } from "../../../services/useServices";
import { hasEnded } from "../core/schedule";

/** Offers pushes to a member who has not decided yet. A rider who denied them is not asked again. */
export function NotificationOffer({ tour }: { tour: TourResponse }): ReactNode {
  const status = usePermissionStatus("notifications");
  if (status !== "undetermined" || tour.viewerStatus !== "joined" || hasEnded(tour)) return null;
  return (
    <PermissionPrompt
      permission="notifications"
      icon={Bell}
      message="Don’t miss the group’s messages or the start of the ride."
      className="mx-4 my-2"
    />
  );
}
