import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";

import { PermissionPrompt } from "../../../components/states/PermissionPrompt";

/** Takes the place of a form's photo controls when both sources are denied. */
export function PhotoAccessHint(): ReactNode {
  return (
    <PermissionPrompt
      permission="photos"
      icon={ImageOff}
      message="To add a photo, let Byway use your photos or your camera."
    />
  );
}
