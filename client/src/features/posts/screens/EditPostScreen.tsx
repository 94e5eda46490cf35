import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { QueryState } from "../../../components/states/QueryState";
import { Skeleton } from "../../../components/states/Skeleton";
import { UnavailableState } from "../../../components/states/UnavailableState";
import { useAccount } from "../../../services/useAccount";
import { PostForm } from "../components/PostForm";
import { useEditablePostQuery } from "../queries";

function PostFormSkeleton(): ReactNode {
  return (
    <View className="gap-5 p-4">
      <Skeleton className="h-36 rounded-control" />
      <View className="flex-row gap-2">
        <Skeleton className="h-20 flex-1 rounded-control" />
        <Skeleton className="h-20 flex-1 rounded-control" />
      </View>
      <Skeleton className="h-14 rounded-control" />
    </View>
  );
}

export function EditPostScreen(): ReactNode {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { userId } = useAccount();
  const postQuery = useEditablePostQuery(postId);

  return (
    <Screen>
      <ScreenHeader title="Edit post" />
      <QueryState query={postQuery} subject="post" skeleton={<PostFormSkeleton />}>
        {(post) =>
          post.authorId === userId ? <PostForm post={post} /> : <UnavailableState subject="post" />
        }
      </QueryState>
    </Screen>
  );
}
