import { createURL } from "expo-linking";

import type { TourResponse } from "../../../api/generated";
import { showToast } from "../../../components/overlays/toasts";
import { formatDayAndTime } from "../../../core/dates";
import { logError } from "../../../core/logging";
import { useAdapters } from "../../../services/useServices";

export function useShareTour({ id, title, startAt }: TourResponse): () => void {
  const { textSharer } = useAdapters();
  return () => {
    const text = `Ride “${title}” with me on Byway, ${formatDayAndTime(startAt)}: ${createURL(`tours/${id}`)}`;
    textSharer.shareText(text).catch((error: unknown) => {
      logError("shareText", error);
      showToast("error", "The link couldn’t be shared. Try again.");
    });
  };
}
