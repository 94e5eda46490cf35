import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useThemeColors } from "../theme/useThemeColors";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  surface: { className: "border border-border bg-surface", color: "foreground" },
  accent: { className: "bg-accent", color: "on-accent" },
  plain: { className: "", color: "muted" },
} as const;

const DISABLED_VARIANTS = {
  surface: { className: "bg-raised", color: "disabled" },
  accent: { className: "bg-raised", color: "disabled" },
  plain: { className: "opacity-40", color: "muted" },
} as const;

const SIZES = {
  medium: { className: "h-[46px] w-[46px]", iconSize: 21 },
  glove: { className: "h-16 w-16", iconSize: 28 },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "surface",
  size = "medium",
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const colors = useThemeColors();
  const { className, color } = isDisabled ? DISABLED_VARIANTS[variant] : VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${className} ${SIZES[size].className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={SIZES[size].iconSize} />
      )}
    </Touchable>
  );
}
