import type { ReactNode } from "react";
import { View } from "react-native";

import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { QueryState, type QueryStateProps } from "../../../components/states/QueryState";
import { RowListSkeleton, Skeleton } from "../../../components/states/Skeleton";
import { UnavailableState } from "../../../components/states/UnavailableState";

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
  const skeleton = (
    <View className="flex-1 gap-2">
      <Skeleton className="mx-4 flex-1 rounded-card" />
      <RowListSkeleton />
    </View>
  );
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryState query={query} subject={subject} skeleton={skeleton}>
        {() => children}
      </QueryState>
    </Screen>
  );
}
