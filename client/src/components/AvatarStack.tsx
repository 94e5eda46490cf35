import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar, type AvatarRider } from "./Avatar";

interface AvatarStackProps {
  riders: readonly (AvatarRider & { joinIndex?: number })[];
  size?: number;
}

/** A tour's first riders, overlapping, in join order. */
export function AvatarStack({ riders, size = 24 }: AvatarStackProps): ReactNode {
  return (
    <View className="flex-row pl-2">
      {riders.map((rider, index) => (
        <View key={rider.id} className="-ml-2 rounded-full bg-surface p-0.5">
          <Avatar rider={rider} size={size} joinIndex={rider.joinIndex ?? index} />
        </View>
      ))}
    </View>
  );
}
