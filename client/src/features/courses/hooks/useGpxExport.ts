import { useMutation } from "@tanstack/react-query";

import { exportCourseGpx, exportTourGpx } from "../../../api/generated";
import { showErrorToast, showToast } from "../../../components/overlays/toasts";
import { useAdapters } from "../../../services/useServices";
import { buildGpxFileName } from "../core/gpxFileName";

// The generated functions ask for a Blob, which React Native cannot write to a file. Without a
// response type, axios returns the GPX as text and still parses the JSON of an error.
const REQUEST_OPTIONS = { responseType: undefined, timeout: 180_000 };

const REQUEST_BY_SUBJECT = {
  course: (id: string) => exportCourseGpx({ ...REQUEST_OPTIONS, path: { course_id: id } }),
  tour: (id: string) => exportTourGpx({ ...REQUEST_OPTIONS, path: { tour_id: id } }),
};

interface GpxExport {
  exportGpx: () => void;
  isExporting: boolean;
}

/** Downloads a course or a tour as GPX, and opens the share sheet. */
export function useGpxExport(
  subject: keyof typeof REQUEST_BY_SUBJECT,
  id: string,
  title: string,
): GpxExport {
  const { fileSharer } = useAdapters();
  const mutation = useMutation({
    mutationFn: async () => {
      const response = await REQUEST_BY_SUBJECT[subject](id);
      await fileSharer.shareFile({
        name: buildGpxFileName(title),
        mimeType: "application/gpx+xml",
        content: response.data,
      });
    },
    onMutate: () => showToast("info", "Preparing the GPX file…"),
    onError: showErrorToast,
  });
  return { exportGpx: () => mutation.mutate(), isExporting: mutation.isPending };
}
