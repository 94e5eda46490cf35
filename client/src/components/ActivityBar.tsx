import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const APPEARANCE_BY_TONE = {
  accent: { fillClassName: "bg-accent-strong", color: "on-dark" },
  warning: { fillClassName: "bg-warning", color: "on-accent" },
  danger: { fillClassName: "bg-danger", color: "on-dark" },
} as const;

export interface ActivityBarProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  tone: keyof typeof APPEARANCE_BY_TONE;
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
  const { fillClassName, color } = APPEARANCE_BY_TONE[tone];
  return (
    <Touchable
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-2 px-4 ${fillClassName} ${className}`}
    >
      <Icon icon={icon} color={color} />
      <Text weight="bold" color={color}>
        {title}
      </Text>
      <Text color={color} numberOfLines={1} className="flex-1">
        {detail}
      </Text>
      <Icon icon={ChevronRight} color={color} />
    </Touchable>
  );
}
