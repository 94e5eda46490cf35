import ImageIcon from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Photo } from "../../../components/Photo";
import { Touchable } from "../../../components/Touchable";
import { buildGridRows } from "../core/gridLayout";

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
            <Touchable
              key={url}
              accessibilityLabel={`Open photo ${urls.indexOf(url) + 1} of ${urls.length}`}
              onPress={() => onOpenPhoto(urls.indexOf(url))}
              className="flex-1 items-center justify-center bg-raised"
            >
              {/* Shows until the photo has loaded and covers it. */}
              <Icon icon={ImageIcon} color="muted" size={28} />
              <Photo url={url} size={row.urls.length === 1 ? "display" : "thumbnail"} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
