import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Replaces the default rounded corners. */
  className?: string;
}

export function Banner({
  message,
  tone,
  icon = CircleAlert,
  className = "rounded-control",
}: BannerProps): ReactNode {
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={`flex-row items-center gap-2 px-4 py-2.5 ${toneClassName} ${className}`}
    >
      <Icon icon={icon} color={color} size={16} />
      <Text variant="secondary" weight="semibold" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
