import type { CourseSummary } from "../../../api/generated";
import { formatCount } from "../../../core/quantities";

type PopularityCounts = Pick<CourseSummary, "useCount" | "postReferenceCount">;

/** "3 tours planned · 1 post". */
export function describePopularity({ useCount, postReferenceCount }: PopularityCounts): string {
  const parts = [
    useCount > 0 && `${formatCount(useCount, "tour")} planned`,
    postReferenceCount > 0 && formatCount(postReferenceCount, "post"),
  ];
  return parts.filter(Boolean).join(" · ") || "No tours planned yet";
}
