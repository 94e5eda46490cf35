import { router } from "expo-router";
import Mountain from "lucide-react-native/icons/mountain";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { Figure } from "../../../components/Figure";
import { Icon } from "../../../components/Icon";
import { RouteThumbnail } from "../../../components/RouteThumbnail";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import {
  formatDistance,
  formatElevation,
  formatRideTime,
  joinQuantity,
} from "../../../core/quantities";
import { useUnitSystem } from "../../../services/useServices";
import { type CourseOverview, formatCourseDate } from "../core/course";

interface CourseCardProps {
  course: CourseOverview;
  footer: ReactNode;
  /** Rendered outside the pressable area, so that a screen reader reaches it. */
  action?: ReactNode;
  /** Opens the course unless stated. */
  onPress?: () => void;
}

export function CourseCard({
  course,
  footer,
  action,
  onPress = () => router.navigate(`/courses/${course.id}`),
}: CourseCardProps): ReactNode {
  const unitSystem = useUnitSystem();
  return (
    <Card className="p-0">
      <Touchable className="gap-2.5 p-3" onPress={() => onPress()}>
        <View className="flex-row gap-3">
          <RouteThumbnail polylines={course.thumbnailPolylines} />
          <View className="flex-1 pt-0.5">
            <Text variant="secondary" weight="semibold" color="muted" className="mb-0.5">
              {formatCourseDate(course)}
            </Text>
            <Text variant="cardTitle" numberOfLines={2}>
              {course.name}
            </Text>
            {course.elevationGainM !== null && (
              <View className="flex-row items-center gap-1">
                <Icon icon={Mountain} color="muted" size={13} />
                <Text variant="secondary" color="muted" className="shrink">
                  {joinQuantity(formatElevation(course.elevationGainM, unitSystem))} of climbing
                </Text>
              </View>
            )}
            <View className="mt-auto flex-row flex-wrap gap-x-5 pt-1">
              <Figure
                {...formatDistance(course.distanceM, unitSystem)}
                label="Distance"
                size="small"
              />
              {course.movingTimeS !== null && (
                <Figure {...formatRideTime(course.movingTimeS)} label="Ride time" size="small" />
              )}
            </View>
          </View>
        </View>
        <View className="flex-row items-center gap-2">{footer}</View>
      </Touchable>
      {action && <View className="px-3 pb-3">{action}</View>}
    </Card>
  );
}
