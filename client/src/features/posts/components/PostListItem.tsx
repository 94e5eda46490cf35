import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { PostResponse } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatAge } from "../../../core/dates";
import { PhotoGrid } from "../../media/components/PhotoGrid";
import { getPostLink } from "../core/postLinks";
import { PostLinkSummary } from "./PostLinkSummary";
import { PostText } from "./PostText";

interface PostListItemProps {
  post: PostResponse;
  now: number;
  onOpenMenu: () => void;
  onOpenPhoto: (index: number) => void;
}

export function PostListItem({ post, now, onOpenMenu, onOpenPhoto }: PostListItemProps): ReactNode {
  const { author } = post;
  const link = getPostLink(post);

  return (
    <Card className="mx-4 mb-3 gap-2.5 p-3">
      <View className="-mr-1.5 flex-row items-center">
        <Touchable
          onPress={() => router.navigate(`/riders/${author.id}`)}
          className="min-h-11 flex-1 flex-row items-center gap-3"
        >
          <Avatar rider={author} size={42} />
          <View className="flex-1">
            <Text weight="bold" numberOfLines={1}>
              {author.nickname}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {[formatAge(post.createdAt, now), author.bikeModel].filter(Boolean).join(" · ")}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          accessibilityLabel={`Options for ${author.nickname}’s post`}
          onPress={onOpenMenu}
        />
      </View>
      {/* The key collapses the text again when the list recycles this item. */}
      {post.text !== "" && <PostText key={post.id} text={post.text} />}
      {post.photoUrls.length > 0 && <PhotoGrid urls={post.photoUrls} onOpenPhoto={onOpenPhoto} />}
      {link && (
        <Touchable
          onPress={() =>
            router.navigate(link.type === "tour" ? `/tours/${link.id}` : `/courses/${link.id}`)
          }
          className="flex-row items-center gap-2"
        >
          <PostLinkSummary link={link} />
          <Icon icon={ChevronRight} color="muted" />
        </Touchable>
      )}
    </Card>
  );
}
