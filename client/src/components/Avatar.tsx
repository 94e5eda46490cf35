import type { ReactNode } from "react";
import { View } from "react-native";

import type { UserSummary } from "../api/generated";
import { getInitial } from "../core/text";
import { getDefaultRiderColor, getRiderColor } from "../theme/riderColors";
import { Photo } from "./Photo";
import { Text } from "./Text";

export type AvatarRider = Pick<UserSummary, "id" | "nickname" | "photoUrl">;

interface AvatarProps {
  rider: AvatarRider;
  size?: number;
  /** The rider's position in a tour's join order, which then selects the color. */
  joinIndex?: number;
}

export function Avatar({ rider, size = 40, joinIndex }: AvatarProps): ReactNode {
  const color = joinIndex === undefined ? getDefaultRiderColor(rider.id) : getRiderColor(joinIndex);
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
