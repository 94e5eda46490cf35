import { router } from "expo-router";
import type { ReactNode } from "react";

import { showToast } from "../../../components/overlays/toasts";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useUnsavedChangesGuard } from "../../../navigation/useUnsavedChangesGuard";
import { ProfileForm } from "../components/ProfileForm";
import { useProfileEditor } from "../hooks/useProfileEditor";

export function EditProfileScreen(): ReactNode {
  const editor = useProfileEditor();
  const markSaved = useUnsavedChangesGuard({
    hasUnsavedChanges: editor.form.formState.isDirty,
    isSaving: editor.saveMutation.isPending && !editor.uploads.isUploading,
    title: "Discard your changes?",
    message: "Your profile stays as it was.",
  });

  function handleSaved(): void {
    markSaved();
    showToast("success", "Profile saved.");
    router.dismissTo("/");
  }

  return (
    <Screen>
      <ScreenHeader title="Edit profile" />
      <ProfileForm editor={editor} submitLabel="Save" onSaved={handleSaved} />
    </Screen>
  );
}
