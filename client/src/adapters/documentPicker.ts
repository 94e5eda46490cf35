import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPicker } from "../ports/DocumentPicker";
import { deleteCacheDirectory } from "./cacheDirectory";

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Neither system reliably knows the GPX type, and a filter would disable such files.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    return {
      file: { uri: asset.uri, name: asset.name, type: "application/octet-stream" },
      name: asset.name,
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },

  deletePickedFiles: () => deleteCacheDirectory("DocumentPicker"),
};
