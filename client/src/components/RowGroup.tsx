import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";

/** A card of `ListRow`s with a line between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card className="overflow-hidden">
      {Children.map(children, (row, index) => (
        <View className={index === 0 ? "" : "border-t border-border"}>{row}</View>
      ))}
    </Card>
  );
}
