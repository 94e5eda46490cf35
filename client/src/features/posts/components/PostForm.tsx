import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";

import type { PostResponse } from "../../../api/generated";
import { FormLayout } from "../../../components/form/FormLayout";
import { FormTextField } from "../../../components/form/FormTextField";
import { showToast } from "../../../components/overlays/toasts";
import { navigateBack } from "../../../navigation/navigateBack";
import { useUnsavedChangesGuard } from "../../../navigation/useUnsavedChangesGuard";
import { PhotoFormFooter } from "../../media/components/PhotoFormFooter";
import { usePhotoUploads } from "../../media/hooks/usePhotoUploads";
import { buildPostDraft, MAX_POST_TEXT_LENGTH, postDraftSchema } from "../core/postDraft";
import { useSavePostMutation } from "../queries";
import { LinkField } from "./LinkField";
import { PhotoListField } from "./PhotoListField";

const LINK_ERROR_MESSAGES = {
  not_found: "The linked tour or course is no longer available. Remove the link and try again.",
};

/** Edits `post`, or writes a new post if that is null. */
export function PostForm({ post }: { post: PostResponse | null }): ReactNode {
  const form = useForm({
    resolver: zodResolver(postDraftSchema),
    defaultValues: buildPostDraft(post),
  });
  const uploads = usePhotoUploads();
  const saveMutation = useSavePostMutation(post, uploads);
  const markSaved = useUnsavedChangesGuard({
    hasUnsavedChanges: form.formState.isDirty,
    isSaving: saveMutation.isPending && !uploads.isUploading,
    title: post ? "Discard your changes?" : "Discard this post?",
    message: post
      ? "The post stays as it was."
      : "Your text and the photos you added will be lost.",
  });

  function handleSaved(savedPost: PostResponse): void {
    markSaved();
    showToast("success", post ? "Post updated." : "Posted.");
    if (post) navigateBack();
    else router.dismissTo({ pathname: "/feed", params: { newPostId: savedPost.id } });
  }

  const submitForm = form.handleSubmit((draft) =>
    saveMutation.mutate(draft, { onSuccess: handleSaved }),
  );

  return (
    <FormLayout
      footer={
        <PhotoFormFooter
          submitLabel={post ? "Save" : "Post"}
          isSaving={saveMutation.isPending}
          error={saveMutation.error}
          errorMessages={saveMutation.variables?.link ? LINK_ERROR_MESSAGES : undefined}
          onSubmit={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Your story"
        placeholder="How was the ride?"
        maxCharacterCount={MAX_POST_TEXT_LENGTH}
        readOnly={saveMutation.isPending}
        multiline
      />
      <Controller
        control={form.control}
        name="photos"
        // The error of an empty post is shown on the text field, and a photo clears it.
        rules={{ deps: "text" }}
        render={({ field }) => (
          <PhotoListField
            photos={field.value}
            uploads={uploads}
            isDisabled={saveMutation.isPending}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="link"
        render={({ field }) => (
          <LinkField
            link={field.value}
            isDisabled={saveMutation.isPending}
            onChange={field.onChange}
          />
        )}
      />
    </FormLayout>
  );
}
