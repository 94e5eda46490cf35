import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactNode, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { fitContainer } from "react-native-zoom-toolkit";

import { useMediaUrl } from "../../../api/useMediaUrl";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useThemeColors } from "../../../theme/useThemeColors";

function PhotoError(): ReactNode {
  return (
    <View className="w-72 items-center gap-2">
      <Icon icon={ImageOff} color="on-dark" size={36} />
      <Text variant="subheading" color="on-dark" className="text-center">
        This photo didn’t load
      </Text>
      <Text color="on-dark" className="text-center">
        Check your connection, then open it again.
      </Text>
    </View>
  );
}

/** Takes the photo's own shape, which the viewer's gallery uses as the bounds for panning. */
export function FittedPhoto({ url }: { url: string }): ReactNode {
  const colors = useThemeColors();
  const frame = useSafeAreaFrame();
  const displayUri = useMediaUrl(url, "display");
  const thumbnailUri = useMediaUrl(url, "thumbnail");
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedUris, setFailedUris] = useState<string[]>([]);
  // Without a signal, the thumbnail from the feed is often still in the cache.
  const uri = [displayUri, thumbnailUri].find((candidate) => !failedUris.includes(candidate));

  if (uri === undefined) return <PhotoError />;
  return (
    <View className="items-center justify-center" style={fitContainer(aspectRatio, frame)}>
      <Image
        key={uri}
        testID="fitted-photo"
        source={{ uri }}
        placeholder={uri === displayUri ? { uri: thumbnailUri } : null}
        contentFit="contain"
        placeholderContentFit="contain"
        // By default the photo is decoded at the size of its view, which blurs it when zoomed.
        allowDownscaling={false}
        accessibilityLabel=""
        onLoad={({ source }) => {
          setAspectRatio(source.width / source.height);
          setIsLoaded(true);
        }}
        onError={() => setFailedUris([...failedUris, uri])}
        style={StyleSheet.absoluteFill}
      />
      {!isLoaded && (
        <ActivityIndicator accessibilityLabel="Loading photo" color={colors["on-dark"]} />
      )}
    </View>
  );
}
