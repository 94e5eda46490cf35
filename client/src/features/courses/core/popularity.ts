import type { CourseSummary } from "../../../api/generated";
import { formatCount } from "../../../core/quantities";

type PopularityCounts = Pick<CourseSummary, "useCount" | "postReferenceCount">;

/** "Used in 3 tours · 1 post", or null while both counts are 0. */
export function describePopularity({
  useCount,
  postReferenceCount,
}: PopularityCounts): string | null {
  const parts = [
    useCount > 0 && formatCount(useCount, "tour"),
    postReferenceCount > 0 && formatCount(postReferenceCount, "post"),
  ].filter(Boolean);
  return parts.length > 0 ? `Used in ${parts.join(" · ")}` : null;
}
