import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { type PhotoSize, useMediaUrl } from "../api/useMediaUrl";

interface PhotoProps {
  url: string;
  size: PhotoSize;
  onError?: () => void;
}

/** An uploaded photo that fills its parent. The surrounding control names it. */
export function Photo({ url, size, onError }: PhotoProps): ReactNode {
  const uri = useMediaUrl(url, size);
  return (
    <Image
      testID="photo"
      source={{ uri }}
      recyclingKey={uri}
      onError={onError}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
