import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "../../../components/Badge";
import type { SyncState } from "../core/course";

const BADGE_BY_SYNC_STATE: Record<SyncState, BadgeProps> = {
  local: { label: "On this phone", tone: "warning", icon: Smartphone },
  uploading: { label: "Uploading", tone: "neutral", icon: CloudUpload },
  synced: { label: "Synced", tone: "accent", icon: CloudCheck },
  failed: { label: "Upload failed", tone: "danger", icon: CloudAlert },
};

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactNode {
  return <Badge {...BADGE_BY_SYNC_STATE[syncState]} />;
}

export function VisibilityBadge({ isPublic }: { isPublic: boolean }): ReactNode {
  return isPublic ? (
    <Badge label="Public" icon={Globe} />
  ) : (
    <Badge label="Private" tone="neutral" icon={Lock} />
  );
}
