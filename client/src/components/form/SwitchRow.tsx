import type { ReactNode } from "react";
import { Switch, View } from "react-native";

import { useThemeColors } from "../../theme/useThemeColors";
import { ListRow } from "../ListRow";
import { Touchable } from "../Touchable";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row toggles, because the switch alone is too small for a gloved thumb. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Touchable
      role="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden className="pointer-events-none">
            <Switch
              value={value}
              disabled={isDisabled}
              thumbColor={colors["on-dark"]}
              trackColor={{ false: colors.inactive, true: colors.accent }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
