import type { ReactNode } from "react";
import { View } from "react-native";

import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  /** Replaces the default padding. */
  className?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Card({ className = "p-3", onPress, ...contentProps }: CardProps): ReactNode {
  const cardClassName = `rounded-card border border-border bg-surface ${className}`;
  return onPress ? (
    <Touchable {...contentProps} className={cardClassName} onPress={() => onPress()} />
  ) : (
    <View {...contentProps} className={cardClassName} />
  );
}
