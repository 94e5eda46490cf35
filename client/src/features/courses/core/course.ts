import { z } from "zod";

import type { CourseSummary } from "../../../api/generated";
import { formatDay, formatDayAndTime } from "../../../core/dates";
import { createTextSchema } from "../../../core/text";

export const MAX_COURSE_NAME_LENGTH = 60;

export const courseNameFormSchema = z.object({
  name: createTextSchema({
    minLength: 1,
    maxLength: MAX_COURSE_NAME_LENGTH,
    tooShortMessage: "Give the course a name.",
  }),
});

/** What is known of a course whether or not the server has it. */
export type CourseOverview = Omit<
  CourseSummary,
  "ownerId" | "owner" | "useCount" | "postReferenceCount"
>;

export type SyncState = "local" | "uploading" | "synced" | "failed";

export interface OwnCourse extends CourseOverview {
  syncState: SyncState;
}

/** A recording whose points are still on this phone. */
export interface LocalCourse extends OwnCourse {
  startedAt: string;
  failedAttemptCount: number;
}

function getSortTime(course: CourseOverview): number {
  return Date.parse(course.startedAt ?? course.createdAt);
}

/** Newest first. The server's copy replaces a local course once its upload is confirmed. */
export function mergeOwnCourses(
  localCourses: readonly OwnCourse[],
  serverCourses: readonly CourseOverview[],
): OwnCourse[] {
  const courseById = new Map<string, OwnCourse>(
    serverCourses.map((course) => [course.id, { ...course, syncState: "synced" }]),
  );
  for (const course of localCourses) {
    const isReplaced = course.syncState === "synced" && courseById.has(course.id);
    if (!isReplaced) courseById.set(course.id, course);
  }
  return [...courseById.values()].sort((a, b) => getSortTime(b) - getSortTime(a));
}

/** Other riders never learn when a course was ridden, and some imported files do not say. */
export function formatCourseDate({ startedAt, createdAt }: CourseOverview): string {
  return startedAt === null ? `Added ${formatDay(createdAt)}` : formatDayAndTime(startedAt);
}
