import {
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { isNotFoundError } from "../../api/errors";
import {
  type CourseResponse,
  type CourseSummary,
  type CourseUpdateRequest,
  deleteCourse,
  importCourse,
  updateCourse,
} from "../../api/generated";
import {
  getCourseOptions,
  listOwnCoursesInfiniteOptions,
  listPopularCoursesOptions,
} from "../../api/generated/@tanstack/react-query.gen";
import { CURSOR_PAGINATION, flattenPages, updatePageItems } from "../../api/pagination";
import { invalidateTags } from "../../api/queryClient";
import { buildUploadOptions } from "../../api/uploads";
import { encodePolyline } from "../../core/geometry";
import type { PickedDocument } from "../../ports/DocumentPicker";
import { useAccount } from "../../services/useAccount";
import { buildTrackLines } from "./core/trackLines";
import { calculateElevationProfileM } from "./core/trackStatistics";
import { calculateTransferTimeoutMs } from "./core/transfers";
import { getLocalCourses, getTrackStorage } from "./localCourses";

/** The screens draw the simplified polylines. All points of a long ride would be megabytes. */
export const WITHOUT_POINTS = { includePoints: false };

// Profiles total a rider's courses, and posts show the course that they link to.
const AFFECTED_TAGS = ["courses", "users", "posts"];

export type TrackRendering = Pick<CourseResponse, "polylines" | "elevationProfileM">;

function buildCourseQueryOptions(courseId: string): ReturnType<typeof getCourseOptions> {
  return getCourseOptions({ path: { course_id: courseId }, query: WITHOUT_POINTS });
}

export function cacheCourse(queryClient: QueryClient, course: CourseResponse): void {
  queryClient.setQueryData(buildCourseQueryOptions(course.id).queryKey, course);
  void invalidateTags(queryClient, ...AFFECTED_TAGS);
}

/** Fetches the list if it is stale, also when no screen shows it. */
export async function refreshOwnCourses(queryClient: QueryClient): Promise<void> {
  await queryClient.fetchInfiniteQuery({
    ...listOwnCoursesInfiniteOptions(),
    ...CURSOR_PAGINATION,
  });
}

export function usePopularCoursesQuery(): UseQueryResult<CourseSummary[]> {
  return useQuery(listPopularCoursesOptions());
}

/** The rider's courses that the server has, newest first. */
export function useOwnCoursesQuery(): UseInfiniteQueryResult<CourseSummary[]> {
  return useInfiniteQuery({
    ...listOwnCoursesInfiniteOptions(),
    ...CURSOR_PAGINATION,
    select: flattenPages,
  });
}

export function useCourseQuery(
  courseId: string,
  { isEnabled = true } = {},
): UseQueryResult<CourseResponse> {
  return useQuery({ ...buildCourseQueryOptions(courseId), enabled: isEnabled });
}

export function useLocalTrackQuery(
  courseId: string,
  { isEnabled }: { isEnabled: boolean },
): UseQueryResult<TrackRendering> {
  const tracks = getTrackStorage(useAccount());
  return useQuery({
    queryKey: ["localTrack", courseId],
    queryFn: async () => {
      const points = await tracks.readPoints(courseId);
      return {
        polylines: buildTrackLines(points, "map").map(encodePolyline),
        elevationProfileM: calculateElevationProfileM(points),
      };
    },
    enabled: isEnabled,
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useUpdateCourseMutation(
  courseId: string,
): UseMutationResult<CourseResponse, Error, CourseUpdateRequest> {
  const queryClient = useQueryClient();
  const path = { course_id: courseId };
  return useMutation({
    mutationFn: async (body) => (await updateCourse({ path, body, query: WITHOUT_POINTS })).data,
    onSuccess: (course) => cacheCourse(queryClient, course),
  });
}

export function useImportCourseMutation(): UseMutationResult<
  CourseResponse,
  Error,
  PickedDocument
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ file, sizeBytes }) => {
      const response = await importCourse({
        ...buildUploadOptions(file),
        query: WITHOUT_POINTS,
        timeout: calculateTransferTimeoutMs(sizeBytes),
      });
      return response.data;
    },
    onSuccess: (course) => cacheCourse(queryClient, course),
  });
}

/** Succeeds also if the server does not have the course. */
export async function deleteServerCourse(
  queryClient: QueryClient,
  courseId: string,
): Promise<void> {
  try {
    await deleteCourse({ path: { course_id: courseId } });
  } catch (error) {
    if (!isNotFoundError(error)) throw error;
  }
  queryClient.setQueryData(listOwnCoursesInfiniteOptions().queryKey, (data) =>
    updatePageItems(data, (courses) => courses.filter(({ id }) => id !== courseId)),
  );
  void invalidateTags(queryClient, ...AFFECTED_TAGS);
}

/** `onDeleted` runs even if the deletion has already unmounted the caller. */
export function useDeleteSyncedCourseMutation(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (courseId) => {
      await deleteServerCourse(account.queryClient, courseId);
      await getLocalCourses(account).removeCourse(courseId);
    },
    onSuccess: onDeleted,
  });
}
