import { router } from "expo-router";
import type { ReactNode } from "react";

import { showToast } from "../../../components/overlays/toasts";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useUnsavedChangesGuard } from "../../../navigation/useUnsavedChangesGuard";
import { ProfileForm } from "../components/ProfileForm";
import { useProfileForm } from "../hooks/useProfileForm";

export function EditProfileScreen(): ReactNode {
  const form = useProfileForm();
  const markSaved = useUnsavedChangesGuard({
    hasUnsavedChanges: form.formState.isDirty,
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
      <ProfileForm form={form} submitLabel="Save" onSaved={handleSaved} />
    </Screen>
  );
}
