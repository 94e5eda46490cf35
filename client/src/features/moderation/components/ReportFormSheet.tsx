import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { ScrollView, View } from "react-native";

import type { ReportRequest } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { FormTextField } from "../../../components/form/FormTextField";
import { useConfirmation } from "../../../components/overlays/ConfirmationProvider";
import { Sheet } from "../../../components/overlays/Sheet";
import { showToast } from "../../../components/overlays/toasts";
import { ErrorBanner } from "../../../components/states/ErrorBanner";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { useIsOnline } from "../../../services/useServices";
import { MAX_DETAILS_LENGTH, reportDraftSchema } from "../core/reportDraft";
import { useCreateReportMutation } from "../queries";
import { ReportReasonPicker } from "./ReportReasonPicker";

const DETAILS_FIELD_HEIGHT = 112;

interface ReportFormSheetProps extends Pick<ReportRequest, "targetType" | "targetId"> {
  onClose: () => void;
}

export function ReportFormSheet({
  targetType,
  targetId,
  onClose,
}: ReportFormSheetProps): ReactNode {
  const isOnline = useIsOnline();
  const reportMutation = useCreateReportMutation();
  const requestConfirmation = useConfirmation();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(reportDraftSchema),
    defaultValues: { details: "" },
  });
  const { field: reasonField } = useController({ control, name: "reason" });

  const submitForm = handleSubmit((values) =>
    reportMutation.mutate(
      { targetType, targetId, ...values },
      {
        onSuccess: () => {
          showToast("success", "Report sent. Thanks for telling us.");
          onClose();
        },
      },
    ),
  );

  function confirmClose(): void {
    if (getValues("details").trim() === "") {
      onClose();
      return;
    }
    requestConfirmation({
      title: "Discard this report?",
      message: "The details you wrote will be lost.",
      confirmLabel: "Discard",
      cancelLabel: "Keep writing",
      onConfirm: onClose,
    });
  }

  return (
    <Sheet title={`Report ${targetType}`} onClose={confirmClose}>
      <OfflineBanner detail="reporting needs a connection" />
      <View className="shrink gap-3 px-4">
        {/* Only the reasons scroll, so that the keyboard leaves the field and the button visible. */}
        <Card className="shrink overflow-hidden">
          <ScrollView keyboardShouldPersistTaps="handled">
            <ReportReasonPicker value={reasonField.value} onChange={reasonField.onChange} />
          </ScrollView>
        </Card>
        <FormTextField
          control={control}
          name="details"
          label="Details (optional)"
          placeholder="What happened?"
          multiline
          style={{ maxHeight: DETAILS_FIELD_HEIGHT }}
          maxCharacterCount={MAX_DETAILS_LENGTH}
        />
        <ErrorBanner error={reportMutation.error} />
        <Button
          label="Send report"
          isBusy={reportMutation.isPending}
          isDisabled={!reasonField.value || !isOnline}
          onPress={submitForm}
        />
      </View>
    </Sheet>
  );
}
