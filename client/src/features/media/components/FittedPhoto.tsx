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

/** Takes the photo's own shape, which the viewer's gallery uses as the bounds for panning. */
export function FittedPhoto({ url }: { url: string }): ReactNode {
  const colors = useThemeColors();
  const frame = useSafeAreaFrame();
  const displayUri = useMediaUrl(url, "display");
  const thumbnailUri = useMediaUrl(url, "thumbnail");
  const [aspectRatio, setAspectRatio] = useState(frame.width / frame.height);
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  return (
    <View className="items-center justify-center" style={fitContainer(aspectRatio, frame)}>
      <Image
        testID="fitted-photo"
        source={{ uri: displayUri }}
        placeholder={{ uri: thumbnailUri }}
        contentFit="contain"
        placeholderContentFit="contain"
        // By default the photo is decoded at the size of its view, which blurs it when zoomed.
        allowDownscaling={false}
        accessibilityLabel=""
        onLoad={({ source }) => {
          setAspectRatio(source.width / source.height);
          setStatus("loaded");
        }}
        onError={() => setStatus("failed")}
        style={StyleSheet.absoluteFill}
      />
      {status === "loading" && (
        <ActivityIndicator accessibilityLabel="Loading photo" color={colors["on-dark"]} />
      )}
      {status === "failed" && (
        <View className="mx-8 items-center gap-2 rounded-card bg-slate-800 p-4">
          <Icon icon={ImageOff} color="on-dark" size={28} />
          <Text weight="semibold" color="on-dark" className="text-center">
            This photo didn’t load. Check your connection and open it again.
          </Text>
        </View>
      )}
    </View>
  );
}
