import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Radio from "lucide-react-native/icons/radio";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourSummary } from "../../../api/generated";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { describeNextRide } from "../core/nextRide";

const CLOCK_INTERVAL_MS = 30_000;

export function NextRideBanner({ tour }: { tour: TourSummary }): ReactNode {
  const { heading, detail } = describeNextRide(tour, useCurrentTime(CLOCK_INTERVAL_MS));
  return (
    <Touchable
      onPress={() => router.navigate(`/tours/${tour.id}`)}
      className="mx-4 mb-3 flex-row items-center gap-3 rounded-control border border-accent-border bg-accent-soft px-3.5 py-2.5"
    >
      <Icon icon={tour.status === "live" ? Radio : CalendarClock} color="accent-text" size={24} />
      <View className="flex-1">
        <Text weight="bold">{heading}</Text>
        <View className="flex-row gap-1">
          <Text variant="secondary" color="muted" numberOfLines={1} className="shrink">
            {tour.title}
          </Text>
          <Text variant="secondary" color="muted" className="shrink-0">
            · {detail}
          </Text>
        </View>
      </View>
      <Icon icon={ChevronRight} color="muted" />
    </Touchable>
  );
}
