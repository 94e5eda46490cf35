import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";

import type { CourseResponse } from "../../../api/generated";
import { decodePolyline } from "../../../core/geometry";
import { useCourseQuery } from "../../courses/queries";
import { useFullTourQuery } from "../../tours/queries";
import { SourceStateScreen } from "../components/SourceStateScreen";
import { TourEditor, type TourEditorProps } from "../components/TourEditor";
import { sampleWaypoints } from "../core/trackSampling";

function TourCopyEditor({ tourId }: { tourId: string }): ReactNode {
  const query = useFullTourQuery(tourId);
  const tour = query.data;
  if (!tour) return <SourceStateScreen title="Plan a tour" subject="tour" query={query} />;

  const { title, description, waypoints } = tour;
  return <TourEditor initialPoints={waypoints} initialDetails={{ title, description }} />;
}

function buildCourseEditorProps(course: CourseResponse): TourEditorProps {
  // The owner plans from the trimmed track too, so that the tour doesn't reveal where they live.
  const trackSegments = course.sharedPolylines.map(decodePolyline);
  return {
    course: { id: course.id, trackSegments },
    initialPoints: sampleWaypoints(trackSegments.flat()),
    initialDetails: { title: course.name },
  };
}

function CourseTourEditor({ courseId }: { courseId: string }): ReactNode {
  const query = useCourseQuery(courseId);
  const course = query.data;
  const editorProps = useMemo(() => course && buildCourseEditorProps(course), [course]);
  if (!editorProps) return <SourceStateScreen title="Plan a tour" subject="course" query={query} />;

  return <TourEditor {...editorProps} />;
}

export function NewTourScreen(): ReactNode {
  const { copyTourId, courseId } = useLocalSearchParams<{
    copyTourId?: string;
    courseId?: string;
  }>();
  if (copyTourId) return <TourCopyEditor tourId={copyTourId} />;
  if (courseId) return <CourseTourEditor courseId={courseId} />;
  return <TourEditor />;
}
