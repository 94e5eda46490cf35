import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { z } from "zod";

import type { ReportReason, ReportRequest } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { FormTextField } from "../../../components/form/FormTextField";
import { showToast } from "../../../components/overlays/toasts";
import { ErrorBanner } from "../../../components/states/ErrorBanner";
import { createTextSchema } from "../../../core/text";
import { useIsOnline } from "../../../services/useServices";
import { useCreateReportMutation } from "../queries";
import { ReportReasonPicker } from "./ReportReasonPicker";

const MAX_DETAILS_LENGTH = 500;

const reportSchema = z.object({
  reason: z.custom<ReportReason>(),
  details: createTextSchema({ maxLength: MAX_DETAILS_LENGTH }),
});

interface ReportFormProps extends Pick<ReportRequest, "targetType" | "targetId"> {
  onSent: () => void;
}

export function ReportForm({ targetType, targetId, onSent }: ReportFormProps): ReactNode {
  const isOnline = useIsOnline();
  const reportMutation = useCreateReportMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: "" },
  });
  const { field: reasonField } = useController({ control, name: "reason" });

  const submitForm = handleSubmit((values) =>
    reportMutation.mutate(
      { targetType, targetId, ...values },
      {
        onSuccess: () => {
          showToast("success", "Report sent. Thanks for telling us.");
          onSent();
        },
      },
    ),
  );

  return (
    <View className="shrink gap-3 px-4">
      {/* Only the reasons scroll, so that the keyboard leaves the field and the button visible. */}
      <ScrollView keyboardShouldPersistTaps="handled">
        <ReportReasonPicker value={reasonField.value} onChange={reasonField.onChange} />
      </ScrollView>
      <FormTextField
        control={control}
        name="details"
        label="Details (optional)"
        placeholder="What happened?"
        multiline
        style={{ maxHeight: 112 }}
        maxCharacterCount={MAX_DETAILS_LENGTH}
      />
      <ErrorBanner error={reportMutation.error} />
      <Button
        label="Send report"
        isBusy={reportMutation.isPending}
        isDisabled={!reasonField.value || !isOnline}
        onPress={() => void submitForm()}
      />
    </View>
  );
}
