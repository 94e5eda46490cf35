import type { LucideIcon } from "lucide-react-native";
import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import type { TourVisibility } from "../../../api/generated";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { TourDetails } from "../core/tourDetails";

const OPTIONS: { value: TourVisibility; icon: LucideIcon; label: string; hint: string }[] = [
  {
    value: "public",
    icon: Globe,
    label: "Public",
    hint: "Every rider can find it, see the route and join.",
  },
  {
    value: "friends",
    icon: Users,
    label: "Friends",
    hint: "Your friends can find it, see the route and join.",
  },
  {
    value: "invite_only",
    icon: Lock,
    label: "Invite only",
    hint: "Never listed. Only riders you invite or approve see the route.",
  },
];

export function VisibilityField({ control }: { control: Control<TourDetails> }): ReactNode {
  const { field } = useController({ control, name: "visibility" });
  return (
    <View className="gap-1.5">
      <Text variant="secondary" weight="semibold">
        Who can join
      </Text>
      <View role="radiogroup" accessibilityLabel="Who can join" className="flex-row gap-2">
        {OPTIONS.map(({ value, icon, label }) => {
          const isSelected = value === field.value;
          const color = isSelected ? "accent-text" : "foreground";
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              className={`flex-1 items-center gap-1 rounded-control border py-3 ${isSelected ? "border-accent-text bg-accent-soft" : "border-border bg-surface"}`}
              onPress={() => field.onChange(value)}
            >
              <Icon icon={icon} color={color} />
              <Text variant="secondary" weight="semibold" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text variant="secondary" color="muted" aria-live="polite">
        {OPTIONS.find((option) => option.value === field.value)?.hint}
      </Text>
    </View>
  );
}
