import type { CourseSummary, PostResponse, TourSummary } from "../../../api/generated";

/** A post's tour or course, reduced to what both have in common. */
export interface PostLink {
  type: "tour" | "course";
  id: string;
  title: string;
  date: string;
  distanceM: number;
  rideTimeS: number | null;
  polylines: string[];
  /** Who sees the link, unless every rider does. */
  audienceNote: string | null;
}

const AUDIENCE_NOTE_BY_VISIBILITY = {
  public: null,
  friends: "Only the tour’s riders and the host’s friends will see this link.",
  invite_only: "Only riders on this tour or invited to it will see this link.",
};

export function buildTourLink(tour: TourSummary): PostLink {
  return {
    type: "tour",
    id: tour.id,
    title: tour.title,
    date: tour.startAt,
    distanceM: tour.distanceM,
    rideTimeS: tour.durationS,
    polylines: [tour.thumbnailPolyline],
    audienceNote: AUDIENCE_NOTE_BY_VISIBILITY[tour.visibility],
  };
}

export function buildCourseLink(course: CourseSummary): PostLink {
  return {
    type: "course",
    id: course.id,
    title: course.name,
    date: course.startedAt ?? course.createdAt,
    distanceM: course.distanceM,
    rideTimeS: course.movingTimeS,
    polylines: course.thumbnailPolylines,
    audienceNote: course.isPublic
      ? null
      : "Only you will see this link until you share the course.",
  };
}

export function getPostLink({ tour, course }: PostResponse): PostLink | null {
  if (tour) return buildTourLink(tour);
  return course && buildCourseLink(course);
}
