import type { LocalPhoto } from "../../../ports/PhotoPicker";

/** A photo in a form: one that the server already has, or one that was just picked. */
export type DraftPhoto = { url: string } | LocalPhoto;

export type UploadState =
  | { status: "uploading"; progress: number }
  | { status: "uploaded"; url: string }
  | { status: "failed" };

export function getPhotoKey(photo: DraftPhoto): string {
  return "url" in photo ? photo.url : photo.uri;
}
