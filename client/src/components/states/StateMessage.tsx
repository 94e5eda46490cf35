import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "../Button";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { type Tone, TONES } from "../tones";

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** The shared layout of the empty, error and offline states. */
export function StateMessage({
  icon,
  title,
  message,
  tone = "accent",
  action,
}: StateMessageProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-6">
      <View
        className={`mb-2 h-[72px] w-[72px] items-center justify-center rounded-sheet ${TONES[tone].className}`}
      >
        <Icon icon={icon} color={TONES[tone].color} size={32} />
      </View>
      <Text role="heading" variant="subheading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} className={`mt-3 min-w-40 ${action.className ?? ""}`} />}
    </View>
  );
}
