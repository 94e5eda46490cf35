import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { editPost, type PostResponse, publishPost, removePost } from "../../api/generated";
import {
  getPostOptions,
  listPostsInfiniteOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { CURSOR_PAGINATION, flattenPages } from "../../api/pagination";
import { invalidateTags } from "../../api/queryClient";
import { showErrorToast, showToast } from "../../components/overlays/toasts";
import { useAdapters } from "../../services/useServices";
import type { PhotoUploads } from "../media/hooks/usePhotoUploads";
import { buildPostRequest, type PostDraft } from "./core/postDraft";

const PAGE_SIZE = 20;

/** The posts of `authorId`, or of every rider. */
export function usePostsQuery(authorId?: string): UseInfiniteQueryResult<PostResponse[]> {
  return useInfiniteQuery({
    ...listPostsInfiniteOptions({ query: { authorId, limit: PAGE_SIZE } }),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

/** Not cached, because the editor copies the post into its form only once. */
export function useEditablePostQuery(postId: string): UseQueryResult<PostResponse> {
  return useQuery({
    ...getPostOptions({ path: { post_id: postId } }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Saves a draft over `editedPost`, or as a new post if that is null. */
export function useSavePostMutation(
  editedPost: PostResponse | null,
  uploads: PhotoUploads,
): UseMutationResult<PostResponse, Error, PostDraft> {
  const queryClient = useQueryClient();
  const { createUuid } = useAdapters();
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [newPostId] = useState(() => createUuid());

  return useMutation({
    mutationFn: async (draft) => {
      const photoUrls: string[] = [];
      // In sequence, so that on a weak signal each attempt completes at least some photos.
      for (const photo of draft.photos) photoUrls.push(await uploads.resolvePhotoUrl(photo));
      const body = buildPostRequest(draft, photoUrls);
      const response = editedPost
        ? await editPost({ path: { post_id: editedPost.id }, body })
        : await publishPost({ body: { ...body, id: newPostId } });
      return response.data;
    },
    onSuccess: () => invalidateTags(queryClient, "posts", "courses"),
    onError: uploads.discardExpiredUploads,
  });
}

export function useRemovePostMutation(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (postId) => removePost({ path: { post_id: postId } }),
    onSuccess: () => showToast("success", "Post deleted."),
    onError: (error) => showErrorToast(error),
    onSettled: () => invalidateTags(queryClient, "posts", "courses"),
  });
}
