import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Switch } from "react-native";

import { useThemeColors } from "../../theme/useThemeColors";
import { ListRow } from "../ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          thumbColor={colors["on-dark"]}
          trackColor={{ false: colors["route-dimmed"], true: colors.accent }}
        />
      }
    />
  );
}
