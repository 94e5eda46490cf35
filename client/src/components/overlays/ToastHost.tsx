import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { Icon } from "../Icon";
import { Text } from "../Text";
import type { ToastType } from "./toasts";

// Keeps Back and the next turn on Live Ride uncovered.
const TOP_OFFSET = 96;

// Solid fills keep a toast distinct from the cards that it covers.
const APPEARANCES = {
  success: { icon: CircleCheck, className: "bg-foreground", color: "background" },
  info: { icon: Info, className: "bg-foreground", color: "background" },
  error: { icon: CircleAlert, className: "bg-danger", color: "on-dark" },
} as const;

interface ToastCardProps {
  type: ToastType;
  message?: string;
  /** The library keeps a dismissed toast mounted. */
  isVisible: boolean;
}

function ToastCard({ type, message, isVisible }: ToastCardProps): ReactNode {
  if (message === undefined) return null;
  const { icon, className, color } = APPEARANCES[type];
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      className={`mx-4 flex-row items-center gap-3 self-stretch rounded-control px-4 py-3.5 ${className}`}
    >
      <Icon icon={icon} color={color} />
      <Text weight="semibold" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1, isVisible }) => (
    <ToastCard type="success" message={text1} isVisible={isVisible} />
  ),
  info: ({ text1, isVisible }) => <ToastCard type="info" message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastCard type="error" message={text1} isVisible={isVisible} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_OFFSET} />;
}
