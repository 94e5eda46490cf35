import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapStateScreen } from "../../../components/map/MapStateScreen";
import type { QueryStateProps } from "../../../components/states/QueryState";
import { Skeleton } from "../../../components/states/Skeleton";
import { UnavailableState } from "../../../components/states/UnavailableState";

function EditorSkeleton(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 justify-end">
      <Skeleton className="absolute inset-0" />
      <View
        className="gap-5 rounded-t-sheet border border-b-0 border-border bg-background px-4 pt-6"
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        <Skeleton className="h-10 w-2/5 rounded-lg" />
        {[0, 1, 2, 3].map((index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-6 w-6 rounded-full" />
            <Skeleton className="h-4 w-1/2 rounded-full" />
          </View>
        ))}
        <Skeleton className="h-[54px] rounded-control" />
      </View>
    </View>
  );
}

interface SourceStateScreenProps {
  title: string;
  subject: "tour" | "course";
  query: QueryStateProps<unknown>["query"];
  /** Explains why a source that has loaded cannot be used. */
  children?: ReactNode;
}

/** Replaces the editor while the tour or course that it starts from is loading or unusable. */
export function SourceStateScreen({
  title,
  subject,
  query,
  children = <UnavailableState subject={subject} />,
}: SourceStateScreenProps): ReactNode {
  return (
    <MapStateScreen title={title} query={query} subject={subject} skeleton={<EditorSkeleton />}>
      {() => children}
    </MapStateScreen>
  );
}
