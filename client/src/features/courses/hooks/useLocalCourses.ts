import { useStore } from "zustand";

import { useAccount } from "../../../services/useAccount";
import type { LocalCourse } from "../core/course";
import { getLocalCourses } from "../localCourses";

export function useLocalCourses(): readonly LocalCourse[] {
  return useStore(getLocalCourses(useAccount()).store, (state) => state.courses);
}
