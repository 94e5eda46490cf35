import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";

export const TOP_BAR_HEIGHT = 54;

interface RouteStepTopBarProps {
  onClose: () => void;
  onSearch: () => void;
}

export function RouteStepTopBar({ onClose, onSearch }: RouteStepTopBarProps): ReactNode {
  return (
    <View className="flex-row gap-2.5 px-4 pt-2" style={{ height: TOP_BAR_HEIGHT }}>
      <IconButton icon={X} accessibilityLabel="Close editor" onPress={onClose} />
      <Touchable
        className="flex-1 flex-row items-center gap-2 rounded-full border border-border bg-surface px-3.5"
        onPress={onSearch}
      >
        <Icon icon={Search} color="muted" size={18} />
        <Text color="muted" numberOfLines={1} className="flex-1">
          Search, or hold the map
        </Text>
      </Touchable>
    </View>
  );
}
