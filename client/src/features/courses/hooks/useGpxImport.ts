import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";

import { getErrorMessage } from "../../../api/errors";
import type { PickedDocument } from "../../../ports/DocumentPicker";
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
  const importMutation = useImportCourseMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown): void => setErrorMessage(getErrorMessage(error));

  function importDocument(document: PickedDocument | null): void {
    if (document === null) return;
    if (document.sizeBytes > MAX_UPLOAD_BYTES) {
      setErrorMessage("That file is too large. GPX files can be up to 25 MB.");
      return;
    }
    importMutation.mutate(document, {
      onSuccess: (course) => router.navigate(`/courses/${course.id}`),
      onError: showError,
    });
  }

  // Picking continues after the picker has closed, while the file downloads from a cloud drive.
  const pickMutation = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onMutate: () => setErrorMessage(null),
    onSuccess: importDocument,
    onError: showError,
  });

  return {
    importGpx: () => pickMutation.mutate(),
    isImporting: pickMutation.isPending || importMutation.isPending,
    errorMessage,
  };
}
