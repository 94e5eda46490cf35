import Constants from "expo-constants";
import { openURL } from "expo-linking";
import MapIcon from "lucide-react-native/icons/map";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ListRow } from "../../../components/ListRow";
import { RowGroup } from "../../../components/RowGroup";
import { Screen, useScrollEndPadding } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { runDetached } from "../../../core/logging";
import { PERMISSION_NAMES } from "../../../ports/PermissionProvider";
import { useCurrentUser } from "../../../services/useAccount";
import { AccountRows } from "../components/AccountRows";
import { PermissionRow } from "../components/PermissionRow";
import { UnitSystemPicker } from "../components/UnitSystemPicker";

const OSM_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

function Section({ title, description, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5">
      <View>
        <SectionTitle>{title}</SectionTitle>
        {description !== undefined && (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const bottomPadding = useScrollEndPadding();
  const { email } = useCurrentUser();
  const version = Constants.expoConfig?.version;

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerStyle={{ paddingBottom: bottomPadding }}>
        <View className="gap-6 px-4 pt-2">
          <Section
            title="Permissions"
            description="All optional. Tap one to change it in your phone’s settings."
          >
            <RowGroup>
              {PERMISSION_NAMES.map((name) => (
                <PermissionRow key={name} name={name} />
              ))}
            </RowGroup>
          </Section>
          <Section title="Distances">
            <UnitSystemPicker />
          </Section>
          <Section title="Account" description={`Signed in as ${email}`}>
            <AccountRows />
          </Section>
          <Section title="About" description={version && `Byway ${version}`}>
            <RowGroup>
              <ListRow
                icon={MapIcon}
                title="Roads and places"
                subtitle="© OpenStreetMap contributors, ODbL"
                onPress={() => runDetached("openURL", openURL(OSM_COPYRIGHT_URL))}
              />
            </RowGroup>
          </Section>
        </View>
      </ScrollView>
    </Screen>
  );
}
