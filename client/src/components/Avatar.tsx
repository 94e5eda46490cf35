import type { ReactNode } from "react";
import { View } from "react-native";

import type { UserSummary } from "../api/generated";
import { getInitial } from "../core/text";
import { selectRiderColor } from "../theme/riderColors";
import { Photo } from "./Photo";
import { Text } from "./Text";

interface AvatarProps {
  rider: Pick<UserSummary, "id" | "nickname" | "photoUrl">;
  size?: number;
  /** The rider's position in a tour's join order, which then selects the color. */
  joinOrder?: number | null;
}

export function Avatar({ rider, size = 40, joinOrder = null }: AvatarProps): ReactNode {
  const color = selectRiderColor(rider.id, joinOrder);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: color.fill }}
    >
      <Text
        weight="bold"
        color="on-accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {getInitial(rider.nickname)}
      </Text>
      {rider.photoUrl !== null && <Photo url={rider.photoUrl} size="thumbnail" />}
    </View>
  );
}
