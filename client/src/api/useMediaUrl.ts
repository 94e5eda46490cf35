import { useAdapters } from "../services/useServices";

export type PhotoSize = "display" | "thumbnail";

/** Resolves a photo's server-relative URL, "/media/NAME.jpg", to the address of one size. */
export function useMediaUrl(url: string, size: PhotoSize): string {
  const { apiUrl } = useAdapters();
  return apiUrl + (size === "thumbnail" ? url.replace(/\.jpg$/, "-thumbnail.jpg") : url);
}
