import type { BottomTabBarProps } from "expo-router/js-tabs";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Compass from "lucide-react-native/icons/compass";
import Newspaper from "lucide-react-native/icons/newspaper";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../components/Icon";
import { REDUCED_MAX_FONT_SCALE, Text } from "../components/Text";
import { Touchable } from "../components/Touchable";
import { ActiveRideBar } from "../features/live-ride/components/ActiveRideBar";
import { RecordingBar } from "../features/recording/components/RecordingBar";

const TABS = [
  { routeName: "index", label: "Home", icon: Compass },
  { routeName: "feed", label: "Feed", icon: Newspaper },
  { routeName: "record", label: "Record", icon: CircleDot },
  { routeName: "friends", label: "Friends", icon: Users },
  { routeName: "profile", label: "Profile", icon: User },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View>
      <ActiveRideBar />
      <RecordingBar onPress={() => navigation.navigate("record")} />
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === selectedRouteName;
          const color = isSelected ? "accent-text" : "muted";
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 pb-1 pt-1.5"
            >
              <Icon icon={icon} color={color} size={24} />
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
