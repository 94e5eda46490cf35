import { useEffect, useRef, useState } from "react";

import { getErrorCode, isTransientError } from "../../../api/errors";
import { uploadPhoto } from "../../../api/generated";
import { buildUploadOptions } from "../../../api/uploads";
import type { LocalPhoto } from "../../../ports/PhotoPicker";
import { type DraftPhoto, getPhotoKey, type UploadState } from "../core/draftPhotos";

// The timeout covers the whole transfer, and 1 MB takes about a minute on a weak signal.
const UPLOAD_TIMEOUT_MS = 90_000;

export interface PhotoUploads {
  isUploading: boolean;
  getUploadState: (photo: DraftPhoto) => UploadState | undefined;
  /** Resolves to the photo's URL on the server, uploading it unless an earlier call did. */
  resolvePhotoUrl: (photo: DraftPhoto) => Promise<string>;
  resolvePhotoUrls: (photos: DraftPhoto[]) => Promise<string[]>;
  /** Pass the error of a failed save, so that the next attempt replaces expired uploads. */
  discardExpiredUploads: (saveError: Error) => void;
}

export function usePhotoUploads(): PhotoUploads {
  const [stateByKey, setStateByKey] = useState<Record<string, UploadState>>({});
  const abortControllerRef = useRef<AbortController>(null);

  // Without this, a draft that the rider discards during its upload would still be saved.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function getUploadState(photo: DraftPhoto): UploadState | undefined {
    return stateByKey[getPhotoKey(photo)];
  }

  function setUploadState(photo: LocalPhoto, state: UploadState): void {
    setStateByKey((states) => ({ ...states, [getPhotoKey(photo)]: state }));
  }

  async function resolvePhotoUrl(photo: DraftPhoto): Promise<string> {
    if ("url" in photo) return photo.url;
    const state = getUploadState(photo);
    if (state?.status === "uploaded") return state.url;

    setUploadState(photo, { status: "uploading", progress: 0 });
    abortControllerRef.current = new AbortController();
    try {
      const { data } = await uploadPhoto({
        ...buildUploadOptions(photo.file),
        signal: abortControllerRef.current.signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) =>
          setStateByKey((states) =>
            // axios throttles progress events, so the last one can follow the response.
            states[photo.uri]?.status === "uploading"
              ? { ...states, [photo.uri]: { status: "uploading", progress } }
              : states,
          ),
      });
      setUploadState(photo, { status: "uploaded", url: data.url });
      return data.url;
    } catch (error) {
      setUploadState(photo, { status: isTransientError(error) ? "pending" : "rejected" });
      throw error;
    }
  }

  async function resolvePhotoUrls(photos: DraftPhoto[]): Promise<string[]> {
    for (const photo of photos) {
      if ("uri" in photo && getUploadState(photo)?.status !== "uploaded") {
        setUploadState(photo, { status: "pending" });
      }
    }
    const urls: string[] = [];
    // In sequence, so that on a weak signal each attempt completes at least some photos.
    for (const photo of photos) urls.push(await resolvePhotoUrl(photo));
    return urls;
  }

  function discardExpiredUploads(saveError: Error): void {
    if (getErrorCode(saveError) === "photo_unavailable") setStateByKey({});
  }

  const isUploading = Object.values(stateByKey).some(({ status }) => status === "uploading");
  return { isUploading, getUploadState, resolvePhotoUrl, resolvePhotoUrls, discardExpiredUploads };
}
