import type { PhotoPicker } from "../../../client/src/ports/PhotoPicker";
import { openFileDialog } from "./fileDialog";

/** The file dialog stands in for both sources. Files are uploaded without conversion. */
export const photoPicker: PhotoPicker = {
  async pickPhotos(_source, { maxCount }) {
    const files = await openFileDialog({ accept: "image/*", multiple: maxCount > 1 });
    return files.slice(0, maxCount).map((file) => ({ uri: URL.createObjectURL(file), file }));
  },
  deleteCachedPhotos: () => Promise.resolve(),
};
