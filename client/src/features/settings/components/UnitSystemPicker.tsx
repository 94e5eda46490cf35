import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useServices, useUnitSystem } from "../../../services/useServices";

const OPTIONS = [
  { unitSystem: "metric", label: "Kilometres" },
  { unitSystem: "imperial", label: "Miles" },
] as const;

export function UnitSystemPicker(): ReactNode {
  const { preferences } = useServices();
  const currentUnitSystem = useUnitSystem();

  return (
    <View
      role="radiogroup"
      accessibilityLabel="Distances"
      className="flex-row rounded-full border border-border bg-surface p-1"
    >
      {OPTIONS.map(({ unitSystem, label }) => {
        const isSelected = unitSystem === currentUnitSystem;
        return (
          <Touchable
            key={unitSystem}
            role="radio"
            aria-checked={isSelected}
            onPress={() => preferences.setState({ unitSystem })}
            className={`min-h-11 flex-1 items-center justify-center rounded-full ${isSelected ? "bg-foreground" : "bg-surface"}`}
          >
            <Text weight="semibold" color={isSelected ? "background" : "foreground"}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
