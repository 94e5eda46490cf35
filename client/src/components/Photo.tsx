import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type PhotoSize, useMediaUrl } from "../api/useMediaUrl";

interface PhotoProps {
  url: string;
  size: PhotoSize;
}

/** An uploaded photo that fills its parent. The surrounding control names it. */
export function Photo({ url, size }: PhotoProps): ReactNode {
  const uri = useMediaUrl(url, size);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}

      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
