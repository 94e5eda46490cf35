import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useCurrentUser } from "../../../services/useAccount";
import { type PhotoUploads, usePhotoUploads } from "../../media/hooks/usePhotoUploads";
import { buildProfileDraft, type ProfileDraft, profileDraftSchema } from "../core/profileDraft";
import { useSaveProfileMutation } from "../queries";

export interface ProfileEditor {
  form: UseFormReturn<ProfileDraft>;
  uploads: PhotoUploads;
  saveMutation: ReturnType<typeof useSaveProfileMutation>;
}

export function useProfileEditor(): ProfileEditor {
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileDraftSchema),
    defaultValues: buildProfileDraft(user),
  });
  const uploads = usePhotoUploads();
  return { form, uploads, saveMutation: useSaveProfileMutation(uploads) };
}
