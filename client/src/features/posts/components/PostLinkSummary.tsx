import type { ReactNode } from "react";
import { View } from "react-native";

import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { Text } from "../../../components/Text";
import { formatDay } from "../../../core/dates";
import { formatDistance, formatRideTime, joinQuantity } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import type { PostLink } from "../core/postLinks";

const LABEL_BY_TYPE = { tour: "Tour", course: "Course" };

export function PostLinkSummary({ link }: { link: PostLink }): ReactNode {
  const quantities = [formatDistance(link.distanceM, useUnitSystem())];
  if (link.rideTimeS !== null) quantities.push(formatRideTime(link.rideTimeS));

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <RouteThumbnail polylines={link.polylines} size={68} />
      <View className="flex-1">
        <Text
          variant="caption"
          weight="semibold"
          color={link.type === "tour" ? "accent-text" : "muted"}
          numberOfLines={1}
        >
          {LABEL_BY_TYPE[link.type]} · {formatDay(link.date)}
        </Text>
        <Text weight="bold" numberOfLines={1}>
          {link.title}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {quantities.map(joinQuantity).join(" · ")}
        </Text>
      </View>
    </View>
  );
}
