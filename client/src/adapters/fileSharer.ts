import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharer } from "../ports/FileSharer";
import { deleteCacheDirectory } from "./cacheDirectory";

const DIRECTORY_NAME = "exports";

export const fileSharer: FileSharer = {
  deleteSharedFiles: () => deleteCacheDirectory(DIRECTORY_NAME),

  async shareFile({ name, mimeType, content }) {
    // The receiving app may read the file after the sheet has closed, so the next export deletes it.
    deleteCacheDirectory(DIRECTORY_NAME);
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
