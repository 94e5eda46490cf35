import type { ReactNode } from "react";

import { Card } from "../../../components/Card";
import { SwitchRow } from "../../../components/form/SwitchRow";
import { showErrorToast } from "../../../components/overlays/toasts";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useIsOnline, useUnitSystem } from "../../../services/useServices";
import type { OwnCourse } from "../core/course";
import { useUpdateCourseMutation } from "../queries";

// The least that the server removes from each end for other riders.
const TRIM_DISTANCE_M = 500;
const MAX_TRIM_RATIO = 1 / 4;

export function ShareSwitch({ course }: { course: OwnCourse }): ReactNode {
  const isOnline = useIsOnline();
  const updateMutation = useUpdateCourseMutation(course.id);
  const trimDistanceM = Math.min(TRIM_DISTANCE_M, course.distanceM * MAX_TRIM_RATIO);
  const trimDistance = joinQuantity(formatDistance(trimDistanceM, useUnitSystem()));
  const isSynced = course.syncState === "synced";

  return (
    <Card className="py-1">
      <SwitchRow
        title="Share with all riders"
        subtitle={
          isSynced
            ? `They see the route, but not its first and last ${trimDistance} or when you rode it.`
            : "You can share it once it’s uploaded."
        }
        value={
          updateMutation.isPending ? Boolean(updateMutation.variables.isPublic) : course.isPublic
        }
        isDisabled={!isSynced || !isOnline || updateMutation.isPending}
        onValueChange={(isPublic) =>
          updateMutation.mutate({ isPublic }, { onError: showErrorToast })
        }
      />
    </Card>
  );
}
