import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import type { PhotoSize } from "../../../api/useMediaUrl";
import { Icon } from "../../../components/Icon";
import { Photo } from "../../../components/Photo";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useServices } from "../../../services/useServices";
import { buildGridRows } from "../core/gridLayout";

interface PhotoTileProps {
  url: string;
  size: PhotoSize;
  accessibilityLabel: string;
  onPress: () => void;
}

/** A failed photo is requested again on a press, and when the connection returns. */
function PhotoTile({ url, size, accessibilityLabel, onPress }: PhotoTileProps): ReactNode {
  const { connectivity } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => connectivity.onReconnect(() => setHasFailed(false)), [connectivity]);

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => {
        setHasFailed(false);
        onPress();
      }}
      className="flex-1 items-center justify-center gap-1 bg-raised"
    >
      <Icon icon={hasFailed ? ImageOff : ImageIcon} color="muted" size={28} />
      {hasFailed ? (
        <Text variant="caption" weight="medium" className="text-center">
          Didn’t load
        </Text>
      ) : (
        // Covers the icon once it has loaded.
        <Photo url={url} size={size} onError={() => setHasFailed(true)} />
      )}
    </Touchable>
  );
}

interface PhotoGridProps {
  urls: string[];
  onOpenPhoto: (index: number) => void;
}

export function PhotoGrid({ urls, onOpenPhoto }: PhotoGridProps): ReactNode {
  return (
    <View className="gap-[3px] overflow-hidden rounded-control">
      {buildGridRows(urls).map((row, rowIndex) => (
        <View
          key={rowIndex}
          className="w-full flex-row gap-[3px]"
          style={{ aspectRatio: row.aspectRatio }}
        >
          {row.urls.map((url) => (
            <PhotoTile
              key={url}
              url={url}
              size={row.urls.length === 1 ? "display" : "thumbnail"}
              accessibilityLabel={`Open photo ${urls.indexOf(url) + 1} of ${urls.length}`}
              onPress={() => onOpenPhoto(urls.indexOf(url))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
