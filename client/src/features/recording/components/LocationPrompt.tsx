import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";

import { PermissionPrompt } from "../../../components/states/PermissionPrompt";

export function LocationPrompt({ className }: { className?: string }): ReactNode {
  return (
    <PermissionPrompt
      permission="location"
      icon={MapPinOff}
      message="Byway needs your location to record a ride."
      className={className}
    />
  );
}
