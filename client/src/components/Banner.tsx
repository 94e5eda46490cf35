import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { type Tone, TONES } from "./tones";
import { Touchable } from "./Touchable";

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Replaces the default rounded corners. */
  className?: string;
  onDismiss?: () => void;
}

export function Banner({
  message,
  tone,
  icon = CircleAlert,
  className = "rounded-control",
  onDismiss,
}: BannerProps): ReactNode {
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View className={`flex-row px-4 ${toneClassName} ${className}`}>
      <View
        accessible
        role="alert"
        aria-live="polite"
        className="flex-1 flex-row items-center gap-2 py-2.5"
      >
        <Icon icon={icon} color={color} size={16} />
        <Text variant="secondary" weight="semibold" color={color} className="flex-1">
          {message}
        </Text>
      </View>
      {onDismiss && (
        <Touchable
          accessibilityLabel="Dismiss"
          onPress={() => onDismiss()}
          className="-mr-4 min-h-11 w-11 items-center justify-center"
        >
          <Icon icon={X} color={color} size={18} />
        </Touchable>
      )}
    </View>
  );
}
