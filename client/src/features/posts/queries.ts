import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { isNotFoundError } from "../../api/errors";
import {
  editPost,
  type PostPage,
  type PostResponse,
  publishPost,
  removePost,
} from "../../api/generated";
import {
  getPostOptions,
  listPostsInfiniteOptions,
  listPostsInfiniteQueryKey,
} from "../../api/generated/@tanstack/react-query.gen";
import {
  CURSOR_PAGINATION,
  flattenPages,
  prependPageItem,
  updatePageItems,
} from "../../api/pagination";
import { invalidateTags } from "../../api/queryClient";
import { useAdapters } from "../../services/useServices";
import type { PhotoUploads } from "../media/hooks/usePhotoUploads";
import { buildPostRequest, type PostDraft } from "./core/postDraft";

const PAGE_SIZE = 20;

type CachedPosts = InfiniteData<PostPage> | undefined;

/** Updates the two lists that hold a post of `authorId`: the feed and that rider's own. */
function updateCachedPosts(
  queryClient: QueryClient,
  authorId: string,
  updatePosts: (data: CachedPosts) => CachedPosts,
): void {
  for (const query of [{ limit: PAGE_SIZE }, { authorId, limit: PAGE_SIZE }]) {
    queryClient.setQueryData(listPostsInfiniteQueryKey({ query }), updatePosts);
  }
  // A course counts the posts that link to it.
  void invalidateTags(queryClient, "posts", "courses");
}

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

function replacePost(data: CachedPosts, savedPost: PostResponse): CachedPosts {
  return updatePageItems(data, (posts) =>
    posts.map((post) => (post.id === savedPost.id ? savedPost : post)),
  );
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
      const body = buildPostRequest(draft, await uploads.resolvePhotoUrls(draft.photos));
      const response = editedPost
        ? await editPost({ path: { post_id: editedPost.id }, body })
        : await publishPost({ body: { ...body, id: newPostId } });
      return response.data;
    },
    onSuccess: (savedPost) =>
      updateCachedPosts(queryClient, savedPost.authorId, (data) =>
        editedPost ? replacePost(data, savedPost) : prependPageItem(data, savedPost),
      ),
    onError: uploads.discardExpiredUploads,
  });
}

/** Succeeds also if an earlier attempt, whose response was lost, has deleted the post. */
export function useDeletePostMutation(post: PostResponse): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      try {
        await removePost({ path: { post_id: post.id } });
      } catch (error) {
        if (!isNotFoundError(error)) throw error;
      }
    },
    onSuccess: () =>
      updateCachedPosts(queryClient, post.authorId, (data) =>
        updatePageItems(data, (posts) => posts.filter(({ id }) => id !== post.id)),
      ),
  });
}
