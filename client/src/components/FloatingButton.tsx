import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";

/** The bottom padding with which a list ends above the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

type FloatingButtonProps = Omit<ComponentProps<typeof IconButton>, "variant" | "size">;

/** The main action of a tab, in its bottom right corner. */
export function FloatingButton(buttonProps: FloatingButtonProps): ReactNode {
  return (
    <View className="absolute bottom-4 right-4">
      <IconButton {...buttonProps} variant="accent" size="glove" />
    </View>
  );
}
