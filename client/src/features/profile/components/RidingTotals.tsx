import type { ReactNode } from "react";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { Skeleton } from "../../../components/states/Skeleton";
import { Text } from "../../../components/Text";
import { formatDistance } from "../../../core/quantities";
import { useIsOnline, useUnitSystem } from "../../../services/useServices";
import { formatTotalTime } from "../core/totalTime";
import { useRidingTotalsQuery } from "../queries";

const CARD_CLASS_NAME =
  "min-h-[74px] flex-row flex-wrap items-center justify-between gap-2 px-4 py-3";

export function RidingTotals(): ReactNode {
  const isOnline = useIsOnline();
  const unitSystem = useUnitSystem();
  const { data: totals, isError, refetch } = useRidingTotalsQuery();

  if (totals) {
    return (
      <Card className={CARD_CLASS_NAME}>
        <Figure {...formatDistance(totals.distanceM, unitSystem)} label="Distance" />
        <Figure {...formatTotalTime(totals.movingTimeS)} label="Ride time" />
        <Figure value={String(totals.courseCount)} label="Rides" />
        <Figure value={String(totals.tourCount)} label="Tours" />
      </Card>
    );
  }
  if (isOnline && !isError) return <Skeleton className="h-[74px] rounded-card" />;
  return (
    <Card className={CARD_CLASS_NAME}>
      <Text color="muted" className="flex-1">
        {isOnline ? "Your riding totals didn’t load." : "Your totals load when you’re back online."}
      </Text>
      {isOnline && (
        <Button label="Retry" variant="secondary" size="small" onPress={() => void refetch()} />
      )}
    </Card>
  );
}
