import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useThemeColors } from "../theme/useThemeColors";
import { Icon } from "./Icon";
import { REDUCED_MAX_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { className: "border-accent bg-accent", color: "on-accent" },
  secondary: { className: "border-border bg-surface", color: "foreground" },
  danger: { className: "border-danger bg-danger", color: "on-dark" },
  dangerOutline: { className: "border-border bg-surface", color: "danger-text" },
  plain: { className: "border-transparent bg-transparent", color: "accent-text" },
} as const;

const DISABLED_APPEARANCE = { className: "border-raised bg-raised", color: "disabled" } as const;

const SIZES = {
  small: { className: "min-h-11 rounded-full px-4", text: "secondary", iconSize: 16 },
  medium: { className: "min-h-[54px] rounded-control px-5", text: "cardTitle", iconSize: 20 },
  glove: { className: "min-h-[72px] rounded-control px-5", text: "subheading", iconSize: 24 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "medium",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = "",
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const appearance = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const metrics = SIZES[size];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 border py-1 ${appearance.className} ${metrics.className} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[appearance.color]} />}
      {!isBusy && icon && <Icon icon={icon} color={appearance.color} size={metrics.iconSize} />}
      <Text
        variant={metrics.text}
        weight={size === "small" ? "semibold" : "bold"}
        color={appearance.color}
        className="shrink text-center"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
