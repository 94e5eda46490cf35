import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Stamp from "lucide-react-native/icons/stamp";
import type { ReactNode } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";

import type { CollectedStamp } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { SectionTitle } from "../../../components/SectionTitle";
import { SectionErrorCard } from "../../../components/states/SectionErrorCard";
import { Skeleton } from "../../../components/states/Skeleton";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useIsOnline } from "../../../services/useServices";
import { formatStampDate } from "../core/labels";
import { useQueuedCheckIns } from "../hooks/useQueuedCheckIns";
import { useCollectedStampsQuery } from "../queries";
import { EmptySeal, StampSeal } from "./StampSeal";

// The half tile at the screen's edge shows that the row scrolls.
const VISIBLE_TILE_COUNT = 3.5;

type StampSummary = Pick<CollectedStamp, "spot" | "createdAt">;

function StampTile({ spot, createdAt }: StampSummary): ReactNode {
  const width = useWindowDimensions().width / VISIBLE_TILE_COUNT;
  return (
    <Touchable
      className="items-center px-1 pt-1"
      style={{ width }}
      onPress={() => router.navigate(`/stamp-tours/${spot.stampTourId}`)}
    >
      <StampSeal order={spot.order} size={72} />
      <Text
        variant="caption"
        color="muted"
        className="mt-2"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {formatStampDate(createdAt)}
      </Text>
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={2}
        className="text-center"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {spot.name}
      </Text>
    </Touchable>
  );
}

function CollectionSkeleton(): ReactNode {
  return (
    <View className="flex-row gap-8 overflow-hidden px-4 pb-10">
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} className="h-[72px] w-[72px] rounded-full" />
      ))}
    </View>
  );
}

function EmptyCollection(): ReactNode {
  return (
    <Card
      className="mx-4 flex-row items-center gap-3 py-3 pl-3 pr-4"
      onPress={() => router.navigate({ pathname: "/", params: { tabId: "stamp-tours" } })}
    >
      <EmptySeal size={56}>
        <Icon icon={Stamp} color="muted" size={24} strokeWidth={1.6} />
      </EmptySeal>
      <View className="flex-1">
        <Text weight="semibold">No stamps yet</Text>
        <Text variant="secondary" color="muted">
          Pick a stamp tour, ride to a spot and check in.
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Card>
  );
}

function CollectionPlaceholder({
  query,
}: {
  query: ReturnType<typeof useCollectedStampsQuery>;
}): ReactNode {
  const isOnline = useIsOnline();
  if (query.data) return <EmptyCollection />;
  if (isOnline && !query.isError) return <CollectionSkeleton />;
  return <SectionErrorCard subject="Your stamps" onRetry={query.refetch} className="mx-4" />;
}

export function StampCollection(): ReactNode {
  const stampsQuery = useCollectedStampsQuery();
  const queuedStamps: StampSummary[] = useQueuedCheckIns().filter(
    ({ spot }) => !stampsQuery.data?.some(({ spotId }) => spotId === spot.id),
  );
  const stamps = [...queuedStamps.reverse(), ...(stampsQuery.data ?? [])];

  return (
    <View className="gap-2">
      <SectionTitle className="px-4">Stamps</SectionTitle>
      {stamps.length > 0 ? (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={stamps}
          keyExtractor={({ spot }) => spot.id}
          renderItem={({ item }) => <StampTile spot={item.spot} createdAt={item.createdAt} />}
          onEndReached={() => {
            if (stampsQuery.hasNextPage) void stampsQuery.fetchNextPage({ cancelRefetch: false });
          }}
        />
      ) : (
        <CollectionPlaceholder query={stampsQuery} />
      )}
    </View>
  );
}
