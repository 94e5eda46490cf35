import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps): ReactNode {
  return (
    <View className="min-h-[66px] flex-row items-center gap-2 px-4 pb-3 pt-2">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
