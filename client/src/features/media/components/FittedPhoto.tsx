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

export function PhotoError(): ReactNode {
  return (
    <View className="w-72 items-center gap-2">
      <Icon icon={ImageOff} color="on-dark" size={36} />
      <Text variant="subheading" color="on-dark" className="text-center">
        This photo didn’t load
      </Text>
      <Text color="on-dark" className="text-center">
        Check your connection.
      </Text>
    </View>
  );
}

interface FittedPhotoProps {
  url: string;
  /** Called when both sizes have failed. */
  onError: () => void;
}

/** Takes the photo's own shape, which the viewer's gallery uses as the bounds for panning. */
export function FittedPhoto({ url, onError }: FittedPhotoProps): ReactNode {
  const colors = useThemeColors();
  const frame = useSafeAreaFrame();
  const displayUri = useMediaUrl(url, "display");
  const thumbnailUri = useMediaUrl(url, "thumbnail");
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasDisplaySizeFailed, setHasDisplaySizeFailed] = useState(false);
  // Without a signal, the thumbnail from the feed is often still in the cache.
  const uri = hasDisplaySizeFailed ? thumbnailUri : displayUri;

  return (
    <View className="items-center justify-center" style={fitContainer(aspectRatio, frame)}>
      <Image
        key={uri}
        testID="fitted-photo"
        source={{ uri }}
        placeholder={hasDisplaySizeFailed ? null : { uri: thumbnailUri }}
        contentFit="contain"
        placeholderContentFit="contain"
        // By default the photo is decoded at the size of its view, which blurs it when zoomed.
        allowDownscaling={false}
        accessibilityLabel=""
        onLoad={({ source }) => {
          setAspectRatio(source.width / source.height);
          setIsLoaded(true);
        }}
        onError={hasDisplaySizeFailed ? onError : () => setHasDisplaySizeFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {!isLoaded && (
        <ActivityIndicator accessibilityLabel="Loading photo" color={colors["on-dark"]} />
      )}
    </View>
  );
}
