import { z } from "zod";

import type { PostResponse, PostUpdateRequest } from "../../../api/generated";
import { createTextSchema } from "../../../core/text";
import type { DraftPhoto } from "../../media/core/draftPhotos";
import { getPostLink, type PostLink } from "./postLinks";

export const MAX_POST_TEXT_LENGTH = 2000;
export const MAX_POST_PHOTO_COUNT = 5;

export const postDraftSchema = z
  .object({
    text: createTextSchema({ maxLength: MAX_POST_TEXT_LENGTH }),
    photos: z.array(z.custom<DraftPhoto>()),
    // "hidden" is an existing link to a tour or course that the author can no longer see.
    link: z.custom<PostLink | "hidden">().nullable(),
  })
  .refine(({ text, photos }) => text !== "" || photos.length > 0, {
    path: ["text"],
    message: "Write something or add a photo.",
  });

export type PostDraft = z.infer<typeof postDraftSchema>;

export function buildPostDraft(post: PostResponse | null): PostDraft {
  if (post === null) return { text: "", photos: [], link: null };
  return {
    text: post.text,
    photos: post.photoUrls.map((url) => ({ url })),
    link: post.hasHiddenLink ? "hidden" : getPostLink(post),
  };
}

export function buildPostRequest(
  { text, link }: PostDraft,
  photoUrls: string[],
): PostUpdateRequest {
  if (link === "hidden") return { text, photoUrls };
  return {
    text,
    photoUrls,
    tourId: link?.type === "tour" ? link.id : null,
    courseId: link?.type === "course" ? link.id : null,
  };
}
