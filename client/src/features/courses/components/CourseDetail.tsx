import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { CourseResponse } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { DetailTitle } from "../../../components/DetailTitle";
import { ListRow } from "../../../components/ListRow";
import { MapDetailLayout } from "../../../components/map/MapDetailLayout";
import { Text } from "../../../components/Text";
import { useAccount } from "../../../services/useAccount";
import { useIsOnline } from "../../../services/useServices";
import { formatCourseDate, type LocalCourse } from "../core/course";
import { describePopularity } from "../core/popularity";
import { useGpxExport } from "../hooks/useGpxExport";
import type { TrackRendering } from "../queries";
import { CourseActionBar } from "./CourseActionBar";
import { SyncBadge, VisibilityBadge } from "./CourseBadges";
import { CourseFigures } from "./CourseFigures";
import { CourseMap } from "./CourseMap";
import { ElevationProfile } from "./ElevationProfile";
import { OwnCourseMenu } from "./OwnCourseMenu";
import { ShareSwitch } from "./ShareSwitch";

function OwnerCard({ course }: { course: CourseResponse }): ReactNode {
  return (
    <Card className="py-0.5">
      <ListRow
        leading={<Avatar rider={course.owner} />}
        title={`Shared by ${course.owner.nickname}`}
        subtitle={describePopularity(course)}
        onPress={() => router.navigate(`/riders/${course.ownerId}`)}
      />
    </Card>
  );
}

interface CourseDetailProps {
  course: CourseResponse | (LocalCourse & TrackRendering);
  onRefresh: () => Promise<unknown>;
}

export function CourseDetail({ course, onRefresh }: CourseDetailProps): ReactNode {
  const { userId: viewerId } = useAccount();
  const isOnline = useIsOnline();
  const { exportGpx, isExporting } = useGpxExport("course", course.id, course.name);
  const isLocal = "syncState" in course;
  const isOwn = isLocal || course.ownerId === viewerId;
  const syncState = isLocal ? course.syncState : "synced";

  return (
    <MapDetailLayout
      title={course.name}
      onRefresh={onRefresh}
      renderMap={(padding) => (
        <CourseMap
          polylines={course.polylines}
          highlightedPolylines={isLocal ? course.polylines : course.sharedPolylines}
          padding={padding}
        />
      )}
      topBarButtons={
        <>
          {!isLocal && (
            <IconButton
              icon={Share}
              accessibilityLabel="Export GPX"
              isBusy={isExporting}
              isDisabled={!isOnline}
              onPress={exportGpx}
            />
          )}
          {isOwn && <OwnCourseMenu course={{ ...course, syncState }} />}
        </>
      }
      footer={<CourseActionBar courseId={course.id} syncState={syncState} />}
    >
      <View className="gap-2.5 px-4">
        <View className="gap-1">
          <View className="flex-row flex-wrap items-center gap-1.5">
            <Text variant="secondary" weight="semibold" color="muted" className="grow">
              {formatCourseDate(course)}
            </Text>
            {isOwn && <SyncBadge syncState={syncState} />}
            {!isLocal && <VisibilityBadge isPublic={course.isPublic} />}
          </View>
          <DetailTitle>{course.name}</DetailTitle>
        </View>
        <CourseFigures distanceM={course.distanceM} movingTimeS={course.movingTimeS} />
        {isOwn ? <ShareSwitch course={{ ...course, syncState }} /> : <OwnerCard course={course} />}
        <ElevationProfile course={course} altitudesM={course.elevationProfileM} />
      </View>
    </MapDetailLayout>
  );
}
