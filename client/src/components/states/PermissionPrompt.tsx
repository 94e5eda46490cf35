import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { runDetached } from "../../core/logging";
import type { PermissionName } from "../../ports/PermissionProvider";
import { usePermissionStatus, useServices } from "../../services/useServices";
import { Button } from "../Button";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Text } from "../Text";

interface PermissionPromptProps {
  permission: PermissionName;
  icon: LucideIcon;
  /** What the permission is needed for on this screen. */
  message: string;
  className?: string;
}

/** Offers the system dialog, or system settings once the rider has answered it. */
export function PermissionCard({
  permission,
  icon,
  message,
  className = "",
}: PermissionPromptProps): ReactNode {
  const { permissions } = useServices();
  const status = usePermissionStatus(permission);

  return (
    <Card className={`gap-3 p-3 ${className}`}>
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-warning-soft">
          <Icon icon={icon} color="warning-text" />
        </View>
        <Text variant="secondary" weight="medium" className="flex-1">
          {message}
        </Text>
      </View>
      <Button
        label={status === "undetermined" ? `Allow ${permission}` : "Open settings"}
        size="small"
        onPress={() =>
          runDetached("requestOrOpenSettings", permissions.requestOrOpenSettings(permission))
        }
      />
    </Card>
  );
}

/** Renders nothing once `permission` is granted. */
export function PermissionPrompt(props: PermissionPromptProps): ReactNode {
  const status = usePermissionStatus(props.permission);
  return status === "granted" ? null : <PermissionCard {...props} />;
}
