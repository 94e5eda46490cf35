import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "./Badge";
import { Text } from "./Text";

interface CountedSectionTitleProps {
  title: string;
  count: number;
}

/** The title above a list of `ListRow`s, with their number. */
export function CountedSectionTitle({ title, count }: CountedSectionTitleProps): ReactNode {
  return (
    <View
      accessible
      role="heading"
      accessibilityLabel={`${title}, ${count}`}
      className="flex-row items-center gap-2 px-4 pb-1 pt-3"
    >
      <Text variant="cardTitle">{title}</Text>
      <Badge label={String(count)} tone="neutral" />
    </View>
  );
}
