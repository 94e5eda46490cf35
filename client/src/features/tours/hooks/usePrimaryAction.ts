import type { TourOrPreviewResponse } from "../../../api/generated";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useAccount } from "../../../services/useAccount";
import { getPrimaryAction, type PrimaryAction } from "../core/primaryAction";

const CLOCK_INTERVAL_MS = 15_000;

export function usePrimaryAction(tour: TourOrPreviewResponse): PrimaryAction | null {
  return getPrimaryAction(tour, useAccount().userId, useCurrentTime(CLOCK_INTERVAL_MS));
}
