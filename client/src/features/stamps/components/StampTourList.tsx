import type { ReactNode } from "react";

import type { StampTourSummary } from "../../../api/generated";
import { QueryList, type QueryListProps } from "../../../components/states/QueryList";
import { CardListSkeleton } from "../../../components/states/Skeleton";
import { useStampToursQuery } from "../queries";
import { StampTourCard } from "./StampTourCard";

type StampTourListProps = Pick<
  QueryListProps<StampTourSummary>,
  "emptyState" | "bottomPadding" | "onRefresh"
>;

export function StampTourList(listProps: StampTourListProps): ReactNode {
  return (
    <QueryList
      {...listProps}
      query={useStampToursQuery()}
      skeleton={<CardListSkeleton />}
      getItemKey={(stampTour) => stampTour.id}
      renderItem={(stampTour) => <StampTourCard stampTour={stampTour} />}
    />
  );
}
