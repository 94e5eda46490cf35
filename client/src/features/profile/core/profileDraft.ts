import { z } from "zod";

import type { CurrentUserResponse } from "../../../api/generated";
import { createTextSchema } from "../../../core/text";
import type { DraftPhoto } from "../../media/core/draftPhotos";

export const MAX_NICKNAME_LENGTH = 20;
const MAX_BIKE_MODEL_LENGTH = 60;
export const NICKNAME_TOO_SHORT_MESSAGE = "Use at least 2 characters.";

export const profileDraftSchema = z.object({
  nickname: createTextSchema({
    minLength: 2,
    maxLength: MAX_NICKNAME_LENGTH,
    tooShortMessage: NICKNAME_TOO_SHORT_MESSAGE,
  }),
  bikeModel: createTextSchema({ maxLength: MAX_BIKE_MODEL_LENGTH }),
  photo: z.custom<DraftPhoto>().nullable(),
});

export type ProfileDraft = z.infer<typeof profileDraftSchema>;

export function buildProfileDraft(user: CurrentUserResponse): ProfileDraft {
  return {
    nickname: user.nickname ?? "",
    bikeModel: user.bikeModel ?? "",
    photo: user.photoUrl === null ? null : { url: user.photoUrl },
  };
}
