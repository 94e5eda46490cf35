import { Portal } from "@gorhom/portal";
import { usePathname } from "expo-router";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, Pressable, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidBackButton } from "../../hooks/useAndroidBackButton";
import { KeyboardAvoidingArea } from "../form/KeyboardAvoidingArea";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes most of the screen's height, for content that scrolls. */
  isTall?: boolean;
  /** Keeps this much of the screen's top uncovered, and leaves out the scrim so that it can be read. */
  topOffset?: number;
  closeButtonSize?: "medium" | "glove";
  /** Rendered above the navigator, so it cannot use the hooks of a route. */
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  isTall = false,
  topOffset,
  closeButtonSize = "medium",
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const [openingPathname] = useState(pathname);
  // A push or a link can open another screen above the one that owns this sheet.
  const isVisible = pathname === openingPathname;
  useAndroidBackButton(onClose, isVisible);
  useEffect(() => Keyboard.dismiss(), []);

  if (!isVisible) return null;
  // Not a native Modal: iOS cannot present a picker or another modal while one is closing.
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityLabel={title}
        className={`absolute inset-0 ${topOffset === undefined ? "bg-scrim" : "bg-transparent"}`}
      >
        <KeyboardAvoidingArea>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={{ flexGrow: isTall ? 0 : 1, minHeight: topOffset ?? insets.top + 32 }}
          />
          <Animated.View
            entering={FadeInDown.duration(180)}
            style={isTall ? { flex: 1 } : { flexShrink: 1 }}
          >
            <View
              className="shrink grow rounded-t-sheet border border-b-0 border-border bg-background"
              style={{ paddingBottom: Math.max(insets.bottom, 12) }}
            >
              <View className="flex-row items-center pl-4">
                <Text role="heading" variant="subheading" className="flex-1 py-4" numberOfLines={3}>
                  {title}
                </Text>
                <View className="h-16 w-16 items-center justify-center self-start">
                  <IconButton
                    icon={X}
                    variant="plain"
                    size={closeButtonSize}
                    accessibilityLabel="Close"
                    onPress={onClose}
                  />
                </View>
              </View>
              {children}
            </View>
          </Animated.View>
        </KeyboardAvoidingArea>
      </View>
    </Portal>
  );
}
