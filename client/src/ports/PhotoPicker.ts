import type { UploadFile } from "../api/uploads";

/** Each source has a permission of the same name. */
export type PhotoSource = "photos" | "camera";

/** A JPEG on the phone, ready to upload. */
export interface LocalPhoto {
  uri: string;
  file: UploadFile;
}

export interface PickOptions {
  maxCount: number;
  /** Lets the rider crop one photo to a square. */
  isSquare?: boolean;
}

export interface PhotoPicker {
  /** Resolves to an empty list when the rider cancels. */
  pickPhotos(source: PhotoSource, options: PickOptions): Promise<LocalPhoto[]>;
  /** Deletes the app's copies of picked and downloaded photos. */
  deleteCachedPhotos(): Promise<void>;
}
