import { useIsFocused } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import { getErrorMessage } from "../../../api/errors";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { FormLayout } from "../../../components/form/FormLayout";
import { FormTextField } from "../../../components/form/FormTextField";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { useIsOnline } from "../../../services/useServices";
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, type TourDetails } from "../core/tourDetails";
import { StartTimeField } from "./StartTimeField";
import { VisibilityField } from "./VisibilityField";

interface DetailsStepProps {
  control: Control<TourDetails>;
  routeSummary: ReactNode;
  isSaving: boolean;
  saveError: Error | null;
  onBack: () => void;
  onSubmit: () => void;
}

export function DetailsStep({
  control,
  routeSummary,
  isSaving,
  saveError,
  onBack,
  onSubmit,
}: DetailsStepProps): ReactNode {
  const isOnline = useIsOnline();
  useAndroidBackButton(onBack, useIsFocused());

  return (
    <Screen>
      <ScreenHeader
        title="Tour details"
        leading={
          <IconButton icon={ChevronLeft} accessibilityLabel="Back to the route" onPress={onBack} />
        }
      />
      <FormLayout
        footer={
          <>
            <OfflineBanner detail="saving needs a connection" className="rounded-control" />
            {isOnline && saveError && (
              <Banner
                tone="danger"
                message={`Your tour wasn’t saved. ${getErrorMessage(saveError)}`}
              />
            )}
            <Button label="Save tour" isBusy={isSaving} isDisabled={!isOnline} onPress={onSubmit} />
          </>
        }
      >
        {routeSummary}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Sunday in the hills"
          enterKeyHint="done"
          maxCharacterCount={MAX_TITLE_LENGTH}
        />
        <StartTimeField control={control} />
        <VisibilityField control={control} />
        <FormTextField
          multiline
          control={control}
          name="description"
          label="Description (optional)"
          placeholder="Where to meet, the pace, planned breaks"
          maxCharacterCount={MAX_DESCRIPTION_LENGTH}
        />
      </FormLayout>
    </Screen>
  );
}
