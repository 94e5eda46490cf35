import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

/** The base of every control: a button role, and feedback while pressed. */
export function Touchable({ className = "", ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable role="button" {...pressableProps} className={`active:opacity-70 ${className}`} />
  );
}
