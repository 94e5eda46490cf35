import type { Account } from "../../services/account";

export function registerPhotoCacheCleanup(account: Account): void {
  account.onClose(async (reason) => {
    if (reason === "deleted") await account.device.adapters.photoPicker.deleteCachedPhotos();
  });
}
