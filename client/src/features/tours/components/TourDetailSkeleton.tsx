import type { ReactNode } from "react";
import { View } from "react-native";

import { RowListSkeleton, Skeleton } from "../../../components/states/Skeleton";

export function TourDetailSkeleton(): ReactNode {
  return (
    <>
      <View className="gap-3 px-4 pb-2">
        <Skeleton className="mb-2 h-52 rounded-card" />
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-8 w-4/5 rounded-lg" />
        <Skeleton className="h-[68px] rounded-card" />
      </View>
      <RowListSkeleton />
    </>
  );
}
