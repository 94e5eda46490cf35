import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useCurrentUser } from "../../../services/useAccount";
import { buildProfileDraft, type ProfileDraft, profileDraftSchema } from "../core/profileDraft";

export function useProfileForm(): UseFormReturn<ProfileDraft> {
  const user = useCurrentUser();
  return useForm({
    resolver: zodResolver(profileDraftSchema),
    defaultValues: buildProfileDraft(user),
  });
}
