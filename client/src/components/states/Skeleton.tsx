import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../Card";

/** One block of a loading layout. `className` gives its size and corners. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={`bg-raised opacity-60 ${className}`} />;
}

export function CardListSkeleton(): ReactNode {
  return (
    <View className="gap-3 px-4">
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-3 p-3">
          <View className="flex-row gap-3">
            <Skeleton className="h-28 w-28 rounded-control" />
            <View className="flex-1 justify-around">
              <Skeleton className="h-3 w-1/2 rounded-full" />
              <Skeleton className="h-5 w-11/12 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
              <Skeleton className="h-7 w-2/3 rounded-lg" />
            </View>
          </View>
          <Skeleton className="h-6 w-2/5 rounded-full" />
        </Card>
      ))}
    </View>
  );
}

export function RowListSkeleton(): ReactNode {
  return [0, 1, 2, 3, 4].map((index) => (
    <View key={index} className="flex-row items-center gap-3 px-4 py-2.5">
      <Skeleton className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5 rounded-full" />
        <Skeleton className="h-3 w-3/5 rounded-full" />
      </View>
    </View>
  ));
}
