import Scan from "lucide-react-native/icons/scan";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";

export const TOP_BAR_HEIGHT = 54;
const SEARCH_LABEL = "Search, or hold the map";

interface RouteStepTopBarProps {
  onClose: () => void;
  onSearch: () => void;
  /** Adds a button. It is in this bar because the camera keeps the pins clear of it. */
  onShowRoute?: () => void;
}

export function RouteStepTopBar({
  onClose,
  onSearch,
  onShowRoute,
}: RouteStepTopBarProps): ReactNode {
  return (
    <View className="flex-row gap-2.5 px-4 pt-2" style={{ height: TOP_BAR_HEIGHT }}>
      <IconButton icon={X} accessibilityLabel="Close editor" onPress={onClose} />
      <Touchable
        accessibilityLabel={SEARCH_LABEL}
        className="flex-1 flex-row items-center gap-2 rounded-full border border-border bg-surface px-3.5"
        onPress={onSearch}
      >
        <Icon icon={Search} color="muted" size={18} />
        <Text color="muted" numberOfLines={1} className="flex-1">
          {onShowRoute ? "Search" : SEARCH_LABEL}
        </Text>
      </Touchable>
      {onShowRoute && (
        <IconButton icon={Scan} accessibilityLabel="Show the whole route" onPress={onShowRoute} />
      )}
    </View>
  );
}
