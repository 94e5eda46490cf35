import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "../../../components/Button";
import { useAccount } from "../../../services/useAccount";
import { getCourseSync } from "../courseSync";

interface RetryUploadButtonProps extends Pick<ButtonProps, "size"> {
  courseId: string;
}

export function RetryUploadButton({ courseId, size }: RetryUploadButtonProps): ReactNode {
  const courseSync = getCourseSync(useAccount());
  return (
    <Button
      size={size}
      label="Retry upload"
      icon={RotateCw}
      onPress={() => courseSync.retryUpload(courseId)}
    />
  );
}
