import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it can hold buttons. Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

const CONTENT_CLASS_NAME = "min-h-14 flex-1 flex-row items-center gap-3 py-2";

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? "danger-text" : "muted"} size={22} />}
      {leading}
      <View className="flex-1">
        <Text
          weight="semibold"
          color={isDestructive ? "danger-text" : "foreground"}
          // A second line would break a single word, such as a nickname, in the middle.
          numberOfLines={title.includes(" ") ? 2 : 1}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center gap-2 px-4">
      {onPress ? (
        <Touchable className={CONTENT_CLASS_NAME} onPress={() => onPress()}>
          {content}
          {trailing === undefined && <Icon icon={ChevronRight} color="muted" />}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
