import type { ReactNode } from "react";

import type { TourSummary } from "../../../api/generated";
import { QueryList, type QueryListProps } from "../../../components/states/QueryList";
import { CardListSkeleton } from "../../../components/states/Skeleton";
import { TourCard } from "./TourCard";

type TourListProps = Pick<
  QueryListProps<TourSummary>,
  "query" | "emptyState" | "bottomPadding" | "onRefresh"
>;

export function TourList(listProps: TourListProps): ReactNode {
  return (
    <QueryList
      {...listProps}
      skeleton={<CardListSkeleton />}
      getItemKey={(tour) => tour.id}
      renderItem={(tour) => <TourCard tour={tour} />}
    />
  );
}
