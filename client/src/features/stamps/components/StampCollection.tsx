import { router } from "expo-router";
import Stamp from "lucide-react-native/icons/stamp";
import type { ReactNode } from "react";
import { FlatList, View } from "react-native";

import type { CollectedStamp } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { SectionTitle } from "../../../components/SectionTitle";
import { SectionErrorCard } from "../../../components/states/SectionErrorCard";
import { Skeleton } from "../../../components/states/Skeleton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useIsOnline } from "../../../services/useServices";
import { formatStampDate } from "../core/labels";
import { useQueuedCheckIns } from "../hooks/useQueuedCheckIns";
import { useCollectedStampsQuery } from "../queries";
import { EmptySeal, StampSeal } from "./StampSeal";

type StampSummary = Pick<CollectedStamp, "spot" | "createdAt">;

function StampTile({ spot, createdAt }: StampSummary): ReactNode {
  return (
    <Touchable
      className="w-[88px] items-center px-1 pt-1"
      onPress={() => router.navigate(`/stamp-tours/${spot.stampTourId}`)}
    >
      <StampSeal order={spot.order} size={72} />
      <Text variant="caption" weight="semibold" numberOfLines={2} className="mt-2 text-center">
        {spot.name}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {formatStampDate(createdAt)}
      </Text>
    </Touchable>
  );
}

function CollectionSkeleton(): ReactNode {
  return (
    <View className="flex-row gap-5 px-4 pb-10">
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} className="h-[72px] w-[72px] rounded-full" />
      ))}
    </View>
  );
}

function EmptyCollection(): ReactNode {
  return (
    <Card className="mx-4 flex-row items-center gap-3 p-3">
      <EmptySeal size={56}>
        <Icon icon={Stamp} color="muted" size={24} strokeWidth={1.6} />
      </EmptySeal>
      <View className="flex-1">
        <Text weight="semibold">No stamps yet</Text>
        <Text variant="secondary" color="muted">
          Pick one of the Stamp Tours on Home, ride to a spot and check in.
        </Text>
      </View>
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
          contentContainerStyle={{ paddingHorizontal: 8 }}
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
