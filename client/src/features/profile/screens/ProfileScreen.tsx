import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Images from "lucide-react-native/icons/images";
import Pencil from "lucide-react-native/icons/pencil";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { TabHeader } from "../../../components/TabHeader";
import { Text } from "../../../components/Text";
import { useAccount } from "../../../services/useAccount";
import { PostList } from "../../posts/components/PostList";
import { ProfileOverview } from "../components/ProfileOverview";
import { useCurrentUserSync, useRefreshProfile } from "../queries";

function EmptyPostsCard(): ReactNode {
  return (
    <Card
      className="mx-4 flex-row items-center gap-3 p-3"
      onPress={() => router.navigate("/posts/new")}
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accent-soft">
        <Icon icon={Images} color="accent-text" size={24} />
      </View>
      <View className="flex-1">
        <Text weight="semibold">Write your first post</Text>
        <Text variant="secondary" color="muted">
          Share a road, a view or a day out.
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  const { userId } = useAccount();
  const refreshProfile = useRefreshProfile();
  useCurrentUserSync();

  return (
    <Screen hasBottomInset={false}>
      <TabHeader
        title="Profile"
        trailing={
          <>
            <IconButton
              icon={Pencil}
              accessibilityLabel="Edit profile"
              onPress={() => router.navigate("/profile/edit")}
            />
            <IconButton
              icon={Settings}
              accessibilityLabel="Settings"
              onPress={() => router.navigate("/settings")}
            />
          </>
        }
      />
      <OfflineBanner />
      <PostList
        authorId={userId}
        header={<ProfileOverview />}
        onRefresh={refreshProfile}
        emptyState={<EmptyPostsCard />}
      />
    </Screen>
  );
}
