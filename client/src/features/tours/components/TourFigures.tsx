import type { ReactNode } from "react";

import type { TourResponse } from "../../../api/generated";
import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { formatDistance, formatRideTime } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";

export function TourFigures({ tour }: { tour: TourResponse }): ReactNode {
  const unitSystem = useUnitSystem();
  return (
    <Card className="mx-4 mb-1 flex-row justify-between px-[18px] py-2.5">
      <Figure {...formatDistance(tour.distanceM, unitSystem)} label="Distance" />
      <Figure {...formatRideTime(tour.durationS)} label="Ride time" />
      <Figure
        value={String(tour.memberCount)}
        label={tour.memberCount === 1 ? "Rider" : "Riders"}
      />
    </Card>
  );
}
