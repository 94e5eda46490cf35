import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourOrPreviewResponse } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { DetailTitle } from "../../../components/DetailTitle";
import { Text } from "../../../components/Text";
import { formatDayAndTime } from "../../../core/dates";
import { useAccount } from "../../../services/useAccount";
import { BADGE_BY_VISIBILITY, getStatusBadge } from "../core/badges";
import { hasEnded } from "../core/schedule";

export function TourHeading({ tour }: { tour: TourOrPreviewResponse }): ReactNode {
  const statusBadge = getStatusBadge(tour, useAccount().userId);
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
