import Motorbike from "lucide-react-native/icons/motorbike";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { getErrorMessage, getErrorResponse } from "../../../api/errors";
import { FormLayout } from "../../../components/form/FormLayout";
import { FormTextField } from "../../../components/form/FormTextField";
import { PhotoFormFooter } from "../../media/components/PhotoFormFooter";
import { MAX_NICKNAME_LENGTH, NICKNAME_TOO_SHORT_MESSAGE } from "../core/profileDraft";
import type { ProfileEditor } from "../hooks/useProfileEditor";
import { PictureField } from "./PictureField";

function getNicknameErrorMessage(error: unknown): string | null {
  const response = getErrorResponse(error);
  if (response?.code === "nickname_taken") return getErrorMessage(error);
  // The server, unlike the form's schema, does not count invisible characters.
  return response?.field === "nickname" ? NICKNAME_TOO_SHORT_MESSAGE : null;
}

interface ProfileFormProps {
  editor: ProfileEditor;
  submitLabel: string;
  /** Scrolls with the fields. */
  header?: ReactNode;
  onSaved?: () => void;
}

export function ProfileForm({ editor, submitLabel, header, onSaved }: ProfileFormProps): ReactNode {
  const { form, uploads, saveMutation } = editor;
  const isNicknameError = getNicknameErrorMessage(saveMutation.error) !== null;

  function showNicknameError(error: unknown): void {
    const message = getNicknameErrorMessage(error);
    if (message !== null) form.setError("nickname", { message }, { shouldFocus: true });
  }

  const submitForm = form.handleSubmit((draft) =>
    saveMutation.mutate(draft, { onSuccess: onSaved, onError: showNicknameError }),
  );

  return (
    <FormLayout
      footer={
        <PhotoFormFooter
          submitLabel={submitLabel}
          isSaving={saveMutation.isPending}
          error={isNicknameError ? null : saveMutation.error}
          onSubmit={submitForm}
        />
      }
    >
      {header}
      <Controller
        control={form.control}
        name="photo"
        render={({ field }) => (
          <PictureField
            photo={field.value}
            uploads={uploads}
            isDisabled={saveMutation.isPending}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="nickname"
        label="Nickname"
        icon={UserRound}
        placeholder="What your friends call you"
        hint="Friends find you by it, and it labels you on the live map."
        maxCharacterCount={MAX_NICKNAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="nickname"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("bikeModel")}
      />
      <FormTextField
        control={form.control}
        name="bikeModel"
        label="Bike model (optional)"
        icon={Motorbike}
        placeholder="Make and model"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormLayout>
  );
}
