import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import type { ColorName } from "../../theme/colors";
import { Icon } from "../Icon";
import { Text } from "../Text";
import type { ToastType } from "./toasts";

interface ToastCardProps {
  icon: LucideIcon;
  color: ColorName;
  message?: string;
}

function ToastCard({ icon, color, message }: ToastCardProps): ReactNode {
  if (message === undefined) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      className="mx-4 flex-row items-center gap-3 self-stretch rounded-control border border-route-dimmed bg-surface px-4 py-3.5"
    >
      <Icon icon={icon} color={color} />
      <Text weight="semibold" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: ({ text1 }) => <ToastCard icon={CircleCheck} color="accent-text" message={text1} />,
  info: ({ text1 }) => <ToastCard icon={Info} color="muted" message={text1} />,
  error: ({ text1 }) => <ToastCard icon={CircleAlert} color="danger-text" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;
}
