import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type PhotoSize, useMediaUrl } from "../api/useMediaUrl";

interface PhotoProps {
  url: string;
  size: PhotoSize;
  contentFit?: "cover" | "contain";
  /** Omit it where the surrounding control already names the photo. */
  accessibilityLabel?: string;
}

/** An uploaded photo that fills its parent. */
export function Photo({
  url,
  size,
  contentFit = "cover",
  accessibilityLabel = "",
}: PhotoProps): ReactNode {
  const uri = useMediaUrl(url, size);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      contentFit={contentFit}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
    />
  );
}
