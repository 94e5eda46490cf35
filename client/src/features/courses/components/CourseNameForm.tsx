import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { FormTextField } from "../../../components/form/FormTextField";
import { courseNameFormSchema, MAX_COURSE_NAME_LENGTH } from "../core/course";

interface CourseNameFormProps {
  initialName: string;
  submitLabel: string;
  isSubmitting: boolean;
  errorMessage: string | null;
  onSubmit: (name: string) => void;
}

export function CourseNameForm({
  initialName,
  submitLabel,
  isSubmitting,
  errorMessage,
  onSubmit,
}: CourseNameFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(courseNameFormSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = form.handleSubmit(({ name }) => {
    if (!isSubmitting) onSubmit(name);
  });

  return (
    <View className="gap-3">
      <FormTextField
        control={form.control}
        name="name"
        label="Course name"
        maxCharacterCount={MAX_COURSE_NAME_LENGTH}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </View>
  );
}
