import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharer } from "../ports/FileSharer";

export const fileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    // The receiving app may read the file after the sheet has closed, so the next export deletes it.
    const directory = new Directory(Paths.cache, "exports");
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
