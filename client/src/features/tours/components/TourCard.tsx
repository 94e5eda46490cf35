import { router } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import type { TourSummary } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { Icon } from "../../../components/Icon";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { Text } from "../../../components/Text";
import { formatDayAndTime } from "../../../core/dates";
import { formatCount, formatDistance, formatRideTime } from "../../../core/quantities";
import { useAccount } from "../../../services/useAccount";
import { useUnitSystem } from "../../../services/useServices";
import { getCardBadge } from "../core/badges";
import { describeHost } from "../core/labels";
import { hasEnded } from "../core/schedule";
import { MemberAvatars } from "./MemberAvatars";

function RouteEndpoints({ tour }: { tour: TourSummary }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <View className="max-w-full flex-row items-center gap-1">
        <Text variant="secondary" color="muted" numberOfLines={1} className="shrink">
          {tour.startName}
        </Text>
        <Icon icon={ArrowRight} color="muted" size={12} />
      </View>
      <Text variant="secondary" color="muted" numberOfLines={1}>
        {tour.endName}
      </Text>
    </View>
  );
}

export function TourCard({ tour }: { tour: TourSummary }): ReactNode {
  const { userId: viewerId } = useAccount();
  const unitSystem = useUnitSystem();
  const polylines = useMemo(() => [tour.thumbnailPolyline], [tour.thumbnailPolyline]);
  const badge = getCardBadge(tour, viewerId);

  return (
    <Card className="mx-4 mb-3 gap-2.5 p-3" onPress={() => router.navigate(`/tours/${tour.id}`)}>
      <View className="flex-row gap-3">
        <RouteThumbnail polylines={polylines} />
        <View className="flex-1">
          {/* A badge that does not fit beside the date goes above it. */}
          <View className="min-h-6 flex-row flex-wrap-reverse content-center items-center justify-between gap-y-1">
            <Text
              variant="secondary"
              weight="semibold"
              color={hasEnded(tour) ? "muted" : "accent-text"}
            >
              {formatDayAndTime(tour.startAt)}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          <Text variant="cardTitle" numberOfLines={2}>
            {tour.title}
          </Text>
          <RouteEndpoints tour={tour} />
          <View className="mt-1 flex-row flex-wrap gap-x-5">
            <Figure {...formatDistance(tour.distanceM, unitSystem)} label="Distance" size="small" />
            <Figure {...formatRideTime(tour.durationS)} label="Ride time" size="small" />
          </View>
        </View>
      </View>
      <View className="flex-row items-center gap-1.5">
        <MemberAvatars members={tour.firstMembers} />
        <Text variant="secondary" weight="semibold">
          {formatCount(tour.memberCount, "rider")}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1} className="flex-1 text-right">
          {describeHost(tour.host, viewerId)}
        </Text>
      </View>
    </Card>
  );
}
