import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { runDetached } from "../../../core/logging";
import { useCurrentUser } from "../../../services/useAccount";
import { useServices } from "../../../services/useServices";
import { ProfileForm } from "../components/ProfileForm";
import { useProfileEditor } from "../hooks/useProfileEditor";

/** The root navigator replaces this screen with Home as soon as the user has a nickname. */
export function ProfileSetupScreen(): ReactNode {
  const { session } = useServices();
  const { email } = useCurrentUser();
  const editor = useProfileEditor();

  return (
    <Screen>
      <View className="flex-row items-center pl-4 pt-2">
        <Text variant="secondary" color="muted" numberOfLines={1} className="flex-1">
          {email}
        </Text>
        <Button
          label="Sign out"
          variant="plain"
          size="small"
          onPress={() => runDetached("endSession", session.endSession("signedOut"))}
        />
      </View>
      <ProfileForm
        editor={editor}
        submitLabel="Start riding"
        header={
          <View className="gap-1">
            <Text role="heading" variant="title">
              Set up your profile
            </Text>
            <Text color="muted">Other riders see this, but never your email.</Text>
          </View>
        }
      />
    </Screen>
  );
}
