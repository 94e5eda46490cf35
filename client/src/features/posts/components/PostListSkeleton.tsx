import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Skeleton } from "../../../components/states/Skeleton";

export function PostListSkeleton(): ReactNode {
  return [0, 1].map((index) => (
    <Card key={index} className="mx-4 mb-3 gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-1/3 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-4 w-5/6 rounded-full" />
      <Skeleton className="h-48 rounded-control" />
    </Card>
  ));
}
