import type { LocalPhoto } from "../../../ports/PhotoPicker";

/** A photo in a form: one that the server already has, or one that was just picked. */
export type DraftPhoto = { url: string } | LocalPhoto;

/** "pending" awaits its turn or a retry. "rejected" means that the server refuses this photo. */
export type UploadState =
  | { status: "pending" }
  | { status: "uploading"; progress: number }
  | { status: "uploaded"; url: string }
  | { status: "rejected" };

export function getPhotoKey(photo: DraftPhoto): string {
  return "url" in photo ? photo.url : photo.uri;
}
