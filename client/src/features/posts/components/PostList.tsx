import { type ReactNode, useState } from "react";

import type { PostResponse } from "../../../api/generated";
import { QueryList, type QueryListProps } from "../../../components/states/QueryList";
import { SectionErrorCard } from "../../../components/states/SectionErrorCard";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useAccount } from "../../../services/useAccount";
import { PhotoViewer } from "../../media/components/PhotoViewer";
import { ModerationSheet } from "../../moderation/components/ModerationSheet";
import { usePostsQuery } from "../queries";
import { DeletePostSheet } from "./DeletePostSheet";
import { OwnPostMenu } from "./OwnPostMenu";
import { PostListItem } from "./PostListItem";
import { PostListSkeleton } from "./PostListSkeleton";

const AGE_UPDATE_INTERVAL_MS = 60_000;

interface PostListProps extends Pick<
  QueryListProps<PostResponse>,
  "header" | "emptyState" | "bottomPadding" | "onRefresh"
> {
  /** Makes the list a section of this rider's profile. Without it, it holds the posts of every rider. */
  authorId?: string;
}

export function PostList({ authorId, ...listProps }: PostListProps): ReactNode {
  const { userId } = useAccount();
  const postsQuery = usePostsQuery(authorId);
  const now = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  const [menuPost, setMenuPost] = useState<PostResponse | null>(null);
  const [postToDelete, setPostToDelete] = useState<PostResponse | null>(null);
  const [openedPhotos, setOpenedPhotos] = useState<{ urls: string[]; initialIndex: number } | null>(
    null,
  );
  const closeMenu = (): void => setMenuPost(null);

  return (
    <>
      <QueryList
        {...listProps}
        query={postsQuery}
        skeleton={<PostListSkeleton />}
        errorState={
          authorId !== undefined && (
            <SectionErrorCard
              subject={authorId === userId ? "Your posts" : "Their posts"}
              onRetry={postsQuery.refetch}
              className="mx-4"
            />
          )
        }
        getItemKey={(post) => post.id}
        renderItem={(post) => (
          <PostListItem
            post={post}
            now={now}
            onOpenMenu={() => setMenuPost(post)}
            onOpenPhoto={(initialIndex) => setOpenedPhotos({ urls: post.photoUrls, initialIndex })}
          />
        )}
      />
      {menuPost && menuPost.authorId === userId && (
        <OwnPostMenu
          postId={menuPost.id}
          onDelete={() => setPostToDelete(menuPost)}
          onClose={closeMenu}
        />
      )}
      {menuPost && menuPost.authorId !== userId && (
        <ModerationSheet rider={menuPost.author} postId={menuPost.id} onClose={closeMenu} />
      )}
      {postToDelete && (
        <DeletePostSheet post={postToDelete} onClose={() => setPostToDelete(null)} />
      )}
      {openedPhotos && <PhotoViewer {...openedPhotos} onClose={() => setOpenedPhotos(null)} />}
    </>
  );
}
