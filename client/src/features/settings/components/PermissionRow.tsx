import Bell from "lucide-react-native/icons/bell";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import MapPin from "lucide-react-native/icons/map-pin";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";

import { Badge } from "../../../components/Badge";
import { ListRow } from "../../../components/ListRow";
import { Touchable } from "../../../components/Touchable";
import { runDetached } from "../../../core/logging";
import type { PermissionName } from "../../../ports/PermissionProvider";
import { usePermissionStatus, useServices } from "../../../services/useServices";

const ROW_BY_PERMISSION = {
  location: { icon: MapPin, title: "Location", subtitle: "Live map, recording, stamps" },
  microphone: { icon: Mic, title: "Microphone", subtitle: "Talking in voice chat" },
  photos: { icon: Images, title: "Photos", subtitle: "Posts and your picture" },
  camera: { icon: Camera, title: "Camera", subtitle: "Taking new photos" },
  notifications: { icon: Bell, title: "Notifications", subtitle: "Invitations, requests, chat" },
};

const BADGE_BY_STATUS = {
  granted: { label: "Allowed", tone: "accent" },
  undetermined: { label: "Not set", tone: "neutral" },
  denied: { label: "Off", tone: "warning" },
} as const;

export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { permissions } = useServices();
  const status = usePermissionStatus(name);
  const row = ROW_BY_PERMISSION[name];
  const badge = BADGE_BY_STATUS[status];

  return (
    <Touchable
      accessibilityLabel={`${row.title}, ${badge.label}`}
      onPress={() => runDetached("requestOrOpenSettings", permissions.requestOrOpenSettings(name))}
    >
      <ListRow {...row} trailing={<Badge {...badge} />} />
    </Touchable>
  );
}
