import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CLASS_NAME_BY_TONE = { accent: "bg-accent-strong", danger: "bg-danger" };

interface ActivityBarProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  tone: keyof typeof CLASS_NAME_BY_TONE;
  className?: string;
  onPress: () => void;
}

/** Returns to a ride or a recording in progress. */
export function ActivityBar({
  icon,
  title,
  detail,
  tone,
  className = "",
  onPress,
}: ActivityBarProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-2 px-4 ${CLASS_NAME_BY_TONE[tone]} ${className}`}
    >
      <Icon icon={icon} color="on-dark" />
      <Text weight="bold" color="on-dark">
        {title}
      </Text>
      <Text color="on-dark" numberOfLines={1} className="flex-1">
        {detail}
      </Text>
      <Icon icon={ChevronRight} color="on-dark" />
    </Touchable>
  );
}
