import type { ReactNode } from "react";

import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { formatDistance, formatRideTime, formatSpeed } from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import type { CourseOverview } from "../core/course";
import { calculateAverageSpeedMps } from "../core/trackStatistics";

const UNKNOWN_FIGURE = { value: "–" };

export function CourseFigures({
  distanceM,
  movingTimeS,
}: Pick<CourseOverview, "distanceM" | "movingTimeS">): ReactNode {
  const unitSystem = useUnitSystem();
  const isTimed = movingTimeS !== null;
  const rideTime = isTimed ? formatRideTime(movingTimeS) : UNKNOWN_FIGURE;
  const averageSpeed = isTimed
    ? formatSpeed(calculateAverageSpeedMps(distanceM, movingTimeS), unitSystem)
    : UNKNOWN_FIGURE;

  return (
    <Card className="flex-row flex-wrap justify-between gap-2 px-4 py-3">
      <Figure {...formatDistance(distanceM, unitSystem)} label="Distance" />
      <Figure {...rideTime} label="Ride time" />
      <Figure {...averageSpeed} label="Average speed" />
    </Card>
  );
}
