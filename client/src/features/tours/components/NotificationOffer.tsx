import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import type { TourResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { runDetached } from "../../../core/logging";
import { usePermissionStatus, useServices } from "../../../services/useServices";
import { hasEnded } from "../core/schedule";

/** Offers pushes to a member who has not decided yet. A rider who denied them is not asked again. */
export function NotificationOffer({ tour }: { tour: TourResponse }): ReactNode {
  const { permissions } = useServices();
  const status = usePermissionStatus("notifications");
  if (status !== "undetermined" || tour.viewerStatus !== "joined" || hasEnded(tour)) return null;
  return (
    <Card className="mx-4 mb-1 flex-row items-center gap-3 py-2 pl-4 pr-2">
      <Icon icon={Bell} color="muted" />
      <Text variant="secondary" weight="medium" className="flex-1">
        Get notified of messages and the ride’s start.
      </Text>
      <Button
        label="Allow"
        accessibilityLabel="Allow notifications"
        variant="secondary"
        size="small"
        onPress={() =>
          runDetached("requestOrOpenSettings", permissions.requestOrOpenSettings("notifications"))
        }
      />
    </Card>
  );
}
