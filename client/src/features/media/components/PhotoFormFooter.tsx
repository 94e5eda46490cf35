import type { ReactNode } from "react";

import { type ErrorCode, getErrorMessage } from "../../../api/errors";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { useIsOnline } from "../../../services/useServices";
import { useIsPickingPhotos } from "../hooks/usePhotoSources";

const PHOTO_ERROR_MESSAGES = {
  payload_too_large: "That photo is over 10 MB. Remove it or choose a smaller one.",
};

interface PhotoFormFooterProps {
  submitLabel: string;
  isSaving: boolean;
  error: Error | null;
  errorMessages?: Partial<Record<ErrorCode, string>>;
  onSubmit: () => void;
}

/** The submit button of a form with photos, under the reason why it failed or is disabled. */
export function PhotoFormFooter({
  submitLabel,
  isSaving,
  error,
  errorMessages,
  onSubmit,
}: PhotoFormFooterProps): ReactNode {
  const isOnline = useIsOnline();
  const isPicking = useIsPickingPhotos();
  return (
    <>
      <OfflineBanner
        detail={`connect to ${submitLabel.toLowerCase()}`}
        className="rounded-control"
      />
      {isOnline && error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error, { ...PHOTO_ERROR_MESSAGES, ...errorMessages })}
        />
      )}
      <Button
        label={submitLabel}
        isBusy={isSaving}
        isDisabled={!isOnline || isPicking}
        onPress={onSubmit}
      />
    </>
  );
}
