import type { Account } from "../../services/account";
import { getTrackStorage } from "./localCourses";

/** Erases the recorded points and the cached GPX files when the account is deleted. */
export function registerCourseFileCleanup(account: Account): void {
  account.onClose(async (reason) => {
    if (reason !== "deleted") return;
    await getTrackStorage(account).deleteAllTracks();
    account.device.adapters.fileSharer.deleteSharedFiles();
    account.device.adapters.documentPicker.deletePickedFiles();
  });
}
