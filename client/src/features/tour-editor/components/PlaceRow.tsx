import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";

interface PlaceRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress?: () => void;
}

export function PlaceRow({ icon, ...rowProps }: PlaceRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={null}
      leading={
        <View className="h-11 w-11 items-center justify-center rounded-control bg-accent-soft">
          <Icon icon={icon} color="accent-text" />
        </View>
      }
    />
  );
}
