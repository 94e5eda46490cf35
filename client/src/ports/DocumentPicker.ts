import type { UploadFile } from "../api/uploads";

export interface PickedDocument {
  file: UploadFile;
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Resolves to null when the rider cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Deletes the copies that `pickDocument` has left in the cache. */
  deletePickedFiles(): void;
}
