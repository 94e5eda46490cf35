import { router, useLocalSearchParams } from "expo-router";
import Images from "lucide-react-native/icons/images";
import SquarePen from "lucide-react-native/icons/square-pen";
import type { ReactNode } from "react";

import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../../components/FloatingButton";
import { Screen } from "../../../components/Screen";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { StateMessage } from "../../../components/states/StateMessage";
import { TabHeader } from "../../../components/TabHeader";
import { BellButton } from "../../notifications/components/BellButton";
import { PostList } from "../components/PostList";

function openPostEditor(): void {
  router.navigate("/posts/new");
}

export function FeedScreen(): ReactNode {
  const { newPostId } = useLocalSearchParams<{ newPostId?: string }>();
  return (
    <Screen hasBottomInset={false}>
      <TabHeader title="Feed" trailing={<BellButton />} />
      <OfflineBanner />
      <PostList
        // A new key returns the list to its top, where the post that was just published is.
        key={newPostId}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        emptyState={
          <StateMessage
            icon={Images}
            title="No posts yet"
            message="Found a great road or a view worth the stop? Be the first to show it."
            action={{ label: "Write a post", onPress: openPostEditor }}
          />
        }
      />
      <FloatingButton icon={SquarePen} accessibilityLabel="New post" onPress={openPostEditor} />
    </Screen>
  );
}
