import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import Pencil from "lucide-react-native/icons/pencil";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";

import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { StateMessage } from "../../../components/states/StateMessage";
import { TabHeader } from "../../../components/TabHeader";
import { useAccount } from "../../../services/useAccount";
import { PostList } from "../../posts/components/PostList";
import { ProfileOverview } from "../components/ProfileOverview";
import { useCurrentUserSync, useRefreshProfile } from "../queries";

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
        emptyState={
          <StateMessage
            icon={Images}
            title="You haven’t posted yet"
            message="Share a road, a view or a day out."
            action={{
              label: "Write a post",
              variant: "secondary",
              onPress: () => router.navigate("/posts/new"),
            }}
          />
        }
      />
    </Screen>
  );
}
