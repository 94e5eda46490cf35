import type { ReactNode } from "react";

import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { SectionErrorCard } from "../../../components/states/SectionErrorCard";
import { Skeleton } from "../../../components/states/Skeleton";
import { formatDistance } from "../../../core/quantities";
import { useIsOnline, useUnitSystem } from "../../../services/useServices";
import { formatTotalTime } from "../core/totalTime";
import { useRidingTotalsQuery } from "../queries";

export function RidingTotals(): ReactNode {
  const isOnline = useIsOnline();
  const unitSystem = useUnitSystem();
  const { data: totals, isError, refetch } = useRidingTotalsQuery();

  if (totals) {
    return (
      <Card className="min-h-[74px] flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
        <Figure {...formatDistance(totals.distanceM, unitSystem)} label="Distance" />
        <Figure {...formatTotalTime(totals.movingTimeS)} label="Ride time" />
        <Figure
          value={String(totals.courseCount)}
          label={totals.courseCount === 1 ? "Ride" : "Rides"}
        />
        <Figure
          value={String(totals.tourCount)}
          label={totals.tourCount === 1 ? "Tour" : "Tours"}
        />
      </Card>
    );
  }
  if (isOnline && !isError) return <Skeleton className="h-[74px] rounded-card" />;
  return <SectionErrorCard subject="Your totals" onRetry={refetch} />;
}
