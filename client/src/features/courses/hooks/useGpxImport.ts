import { router } from "expo-router";
import { useState } from "react";

import { getErrorMessage } from "../../../api/errors";
import { useAdapters } from "../../../services/useServices";
import { MAX_UPLOAD_BYTES } from "../core/transfers";
import { useImportCourseMutation } from "../queries";

interface GpxImport {
  importGpx: () => void;
  isImporting: boolean;
  errorMessage: string | null;
}

/** Lets the rider pick a file, imports it, and opens the new course. */
export function useGpxImport(): GpxImport {
  const { documentPicker } = useAdapters();
  const mutation = useImportCourseMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown): void => setErrorMessage(getErrorMessage(error));

  async function pickAndImport(): Promise<void> {
    setErrorMessage(null);
    const document = await documentPicker.pickDocument();
    if (document === null) return;
    if (document.sizeBytes > MAX_UPLOAD_BYTES) {
      setErrorMessage("That file is too large. GPX files can be up to 25 MB.");
      return;
    }
    mutation.mutate(document, {
      onSuccess: (course) => router.navigate(`/courses/${course.id}`),
      onError: showError,
    });
  }

  return {
    importGpx: () => void pickAndImport().catch(showError),
    isImporting: mutation.isPending,
    errorMessage,
  };
}
