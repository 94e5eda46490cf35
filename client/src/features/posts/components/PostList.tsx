import { type ReactNode, useState } from "react";

import type { PostResponse } from "../../../api/generated";
import { QueryList, type QueryListProps } from "../../../components/states/QueryList";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useAccount } from "../../../services/useAccount";
import { PhotoViewer } from "../../media/components/PhotoViewer";
import { ModerationSheet } from "../../moderation/components/ModerationSheet";
import { usePostsQuery } from "../queries";
import { OwnPostMenu } from "./OwnPostMenu";
import { PostListItem } from "./PostListItem";
import { PostListSkeleton } from "./PostListSkeleton";

const AGE_UPDATE_INTERVAL_MS = 60_000;

function PostMenu({ post, onClose }: { post: PostResponse; onClose: () => void }): ReactNode {
  const { userId } = useAccount();
  if (post.authorId === userId) return <OwnPostMenu post={post} onClose={onClose} />;
  return <ModerationSheet rider={post.author} postId={post.id} onClose={onClose} />;
}

interface PostListProps extends Pick<
  QueryListProps<PostResponse>,
  "header" | "emptyState" | "bottomPadding" | "onRefresh"
> {
  /** Without it, the list holds the posts of every rider. */
  authorId?: string;
}

export function PostList({ authorId, ...listProps }: PostListProps): ReactNode {
  const postsQuery = usePostsQuery(authorId);
  const now = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  const [menuPost, setMenuPost] = useState<PostResponse | null>(null);
  const [openedPhotos, setOpenedPhotos] = useState<{ urls: string[]; initialIndex: number } | null>(
    null,
  );

  return (
    <>
      <QueryList
        {...listProps}
        query={postsQuery}
        skeleton={<PostListSkeleton />}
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
      {menuPost && <PostMenu post={menuPost} onClose={() => setMenuPost(null)} />}
      {openedPhotos && <PhotoViewer {...openedPhotos} onClose={() => setOpenedPhotos(null)} />}
    </>
  );
}
