import { type ReactNode, useState } from "react";

import { Button } from "../../../components/Button";
import { showErrorToast, showToast } from "../../../components/overlays/toasts";
import { Text } from "../../../components/Text";
import { formatStopwatchTime } from "../../../core/quantities";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useRequestCodeMutation } from "../queries";

const RESEND_DELAY_S = 30;

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: () => void;
}

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactNode {
  const now = useCurrentTime(1000);
  const [sentTime, setSentTime] = useState(now);
  const codeMutation = useRequestCodeMutation();
  const remainingS = RESEND_DELAY_S - Math.max(0, Math.round((now - sentTime) / 1000));

  function resendCode(): void {
    codeMutation.mutate(email, {
      onSuccess: () => {
        setSentTime(Date.now());
        showToast("success", "A new code is on its way.");
        onCodeSent();
      },
      onError: showErrorToast,
    });
  }

  if (remainingS > 0) {
    return (
      <Text color="muted" className="py-4 text-center">
        Send a new code in {formatStopwatchTime(remainingS)}
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="plain"
      isBusy={codeMutation.isPending}
      onPress={resendCode}
    />
  );
}
