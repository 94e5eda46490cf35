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
  dismissError: () => void;
}

/** Lets the rider pick a file, imports it, and opens the new course. */
export function useGpxImport(): GpxImport {
  const { documentPicker } = useAdapters();
  const importMutation = useImportCourseMutation();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function importDocument(document: PickedDocument | null): void {
    if (document === null) return;
    const showError = (reason: string): void =>
      setErrorMessage(`Couldn’t import “${document.name}”. ${reason}`);
    if (document.sizeBytes > MAX_UPLOAD_BYTES) {
      showError("That file is too large. GPX files can be up to 25 MB.");
      return;
    }
    importMutation.mutate(document, {
      onSuccess: (course) => router.navigate(`/courses/${course.id}`),
      onError: (error) => showError(getErrorMessage(error)),
    });
  }

  // Picking continues after the picker has closed, while the file downloads from a cloud drive.
  const pickMutation = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onMutate: () => setErrorMessage(null),
    onSuccess: importDocument,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  return {
    importGpx: () => pickMutation.mutate(),
    isImporting: pickMutation.isPending || importMutation.isPending,
    errorMessage,
    dismissError: () => setErrorMessage(null),
  };
}
