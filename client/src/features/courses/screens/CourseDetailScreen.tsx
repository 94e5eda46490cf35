import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { isNotFoundError } from "../../../api/errors";
import { MapDetailSkeleton } from "../../../components/map/MapDetailLayout";
import { MapStateScreen } from "../../../components/map/MapStateScreen";
import { CourseDetail } from "../components/CourseDetail";
import { useLocalCourses } from "../hooks/useLocalCourses";
import { useCourseQuery, useLocalTrackQuery } from "../queries";

export function CourseDetailScreen(): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const localCourse = useLocalCourses().find(
    ({ id, syncState }) => id === courseId && syncState !== "synced",
  );
  const serverQuery = useCourseQuery(courseId, { isEnabled: localCourse === undefined });
  const localQuery = useLocalTrackQuery(courseId, { isEnabled: localCourse !== undefined });

  if (localCourse) {
    // Reading the points of a long ride takes seconds, so the thumbnail is drawn until then.
    const rendering = localQuery.data ?? {
      polylines: localCourse.thumbnailPolylines,
      elevationProfileM: [],
    };
    return (
      <CourseDetail course={{ ...localCourse, ...rendering }} onRefresh={localQuery.refetch} />
    );
  }
  // The cache still holds a course after its owner has deleted it or made it private.
  if (serverQuery.data && !isNotFoundError(serverQuery.error)) {
    return <CourseDetail course={serverQuery.data} onRefresh={serverQuery.refetch} />;
  }
  return (
    <MapStateScreen
      title="Course"
      query={serverQuery}
      skeleton={<MapDetailSkeleton />}
      subject="course"
    >
      {() => null}
    </MapStateScreen>
  );
}
