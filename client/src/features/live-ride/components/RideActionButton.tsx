import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { ColorName } from "../../../theme/colors";

interface RideActionButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  hasBadge?: boolean;
  onPress: () => void;
}

export function RideActionButton({
  icon,
  label,
  accessibilityLabel = label,
  color = "foreground",
  hasBadge = false,
  onPress,
}: RideActionButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-[72px] flex-[2] items-center justify-center gap-1 rounded-card bg-raised"
    >
      <Icon icon={icon} color={color} size={26} />
      <Text weight="bold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      {hasBadge && <View className="absolute right-3 top-2 h-3 w-3 rounded-full bg-accent" />}
    </Touchable>
  );
}
