import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useUnreadCount } from "../queries";

const MAX_DISPLAYED_COUNT = 99;

export function BellButton(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        accessibilityLabel={
          unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"
        }
        onPress={() => router.navigate("/notifications")}
      />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1"
        >
          <Text variant="caption" weight="bold" color="on-dark" allowFontScaling={false}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
