import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

import type { LocalPhoto, PhotoPicker } from "../ports/PhotoPicker";
import { deleteCacheDirectory } from "./cacheDirectory";

/** The server's display size. More pixels would only cost the rider data. */
const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Encoding anew converts the HEIC of iOS, and drops the GPS tags that Android keeps. */
async function convertToJpeg(asset: ImagePickerAsset): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  // The asset's own size is 0 when the system does not report one.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const sharedObject of [resized, original, context]) sharedObject.release();
  return { uri, file: { uri, name: "photo.jpg", type: "image/jpeg" } };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(source, { maxCount, isSquare = false }) {
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: "images",
      allowsEditing: isSquare,
      aspect: [1, 1],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    const photos: LocalPhoto[] = [];
    // One at a time, because a decoded 48-megapixel photo takes 190 MB.
    for (const asset of assets ?? []) photos.push(await convertToJpeg(asset));
    return photos;
  },

  async deleteCachedPhotos() {
    deleteCacheDirectory("ImagePicker");
    deleteCacheDirectory("ImageManipulator");
    await Image.clearDiskCache();
  },
};
