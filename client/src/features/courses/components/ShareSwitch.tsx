import type { ReactNode } from "react";

import { Card } from "../../../components/Card";
import { SwitchRow } from "../../../components/form/SwitchRow";
import { showErrorToast } from "../../../components/overlays/toasts";
import { formatDistance, joinQuantity } from "../../../core/quantities";
import { useIsOnline, useUnitSystem } from "../../../services/useServices";
import type { OwnCourse } from "../core/course";
import { useUpdateCourseMutation } from "../queries";

// What the server removes from each end for other riders.
const TRIM_DISTANCE_M = 500;

export function ShareSwitch({ course }: { course: OwnCourse }): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdateCourseMutation(course.id);
  const trimDistance = joinQuantity(formatDistance(TRIM_DISTANCE_M, useUnitSystem()));
  const isSynced = course.syncState === "synced";

  return (
    <Card className="py-1">
      <SwitchRow
        title="Share with all riders"
        subtitle={
          isSynced
            ? `They get the blue track: no timestamps, and up to ${trimDistance} hidden at each end.`
            : "You can share it once it’s uploaded."
        }
        value={update.isPending ? Boolean(update.variables.isPublic) : course.isPublic}
        isDisabled={!isSynced || !isOnline || update.isPending}
        onValueChange={(isPublic) => update.mutate({ isPublic }, { onError: showErrorToast })}
      />
    </Card>
  );
}
