import type { DocumentPicker } from "../../../client/src/ports/DocumentPicker";
import type { FileSharer } from "../../../client/src/ports/FileSharer";
import { openFileDialog } from "./fileDialog";

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await openFileDialog({ accept: "*/*", multiple: false });
    return file ? { file, name: file.name, sizeBytes: file.size } : null;
  },
  deletePickedFiles() {},
};

/** A download stands in for the share sheet. */
export const fileSharer: FileSharer = {
  shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
  deleteSharedFiles() {},
};
