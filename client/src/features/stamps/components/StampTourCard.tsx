import { router } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { StampTourSummary } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { formatProgress } from "../core/labels";
import { useQueuedCheckIns } from "../hooks/useQueuedCheckIns";
import { usePrefetchStampTour } from "../queries";
import { SpotsThumbnail } from "./SpotsThumbnail";
import { StampProgressBar } from "./StampProgressBar";

export function StampTourCard({ stampTour }: { stampTour: StampTourSummary }): ReactNode {
  const { id, title, description, spotCount, spotsPolyline } = stampTour;
  usePrefetchStampTour(id);
  const queuedOrders = useQueuedCheckIns()
    .filter(({ spot }) => spot.stampTourId === id)
    .map(({ spot }) => spot.order);
  const stampedOrders = new Set([...stampTour.stampedSpotOrders, ...queuedOrders]);
  const progress = formatProgress(stampedOrders.size, spotCount);

  return (
    <Card
      className="mx-4 mb-3 flex-row gap-3 p-3"
      accessibilityLabel={`${title}, ${progress}`}
      onPress={() => router.navigate(`/stamp-tours/${id}`)}
    >
      <SpotsThumbnail spotsPolyline={spotsPolyline} stampedOrders={stampedOrders} />
      <View className="flex-1 gap-2 pb-1">
        <View className="grow gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {description}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center justify-between">
          <Text weight="semibold">{progress}</Text>
          {stampedOrders.size === spotCount && <Badge label="Complete" icon={Trophy} />}
        </View>
        <StampProgressBar stampCount={stampedOrders.size} spotCount={spotCount} />
      </View>
    </Card>
  );
}
