import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Skeleton } from "../../../components/states/Skeleton";

export function NotificationListSkeleton(): ReactNode {
  return [0, 1, 2, 3, 4].map((index) => (
    <Card key={index} className="mx-4 mb-2 flex-row gap-3 p-3">
      <Skeleton className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2 py-1">
        <Skeleton className="h-4 w-11/12 rounded-full" />
        <Skeleton className="h-4 w-3/5 rounded-full" />
        <Skeleton className="h-3 w-1/4 rounded-full" />
      </View>
    </Card>
  ));
}
