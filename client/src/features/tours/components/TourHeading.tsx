import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourOrPreviewResponse } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { DetailTitle } from "../../../components/DetailTitle";
import { Text } from "../../../components/Text";
import { formatDayAndTime } from "../../../core/dates";
import { BADGE_BY_TOUR_STATUS, BADGE_BY_VISIBILITY } from "../core/badges";
import { hasEnded } from "../core/schedule";

export function TourHeading({ tour }: { tour: TourOrPreviewResponse }): ReactNode {
  const statusBadge = BADGE_BY_TOUR_STATUS[tour.status];
  return (
    <View className="gap-1 px-4 pb-2.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text
          variant="secondary"
          weight="semibold"
          color={hasEnded(tour) ? "muted" : "accent-text"}
          className="grow"
        >
          {formatDayAndTime(tour.startAt)}
        </Text>
        {statusBadge && <Badge {...statusBadge} />}
        <Badge {...BADGE_BY_VISIBILITY[tour.visibility]} />
      </View>
      <DetailTitle>{tour.title}</DetailTitle>
    </View>
  );
}
