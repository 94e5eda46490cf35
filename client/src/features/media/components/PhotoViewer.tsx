import { Portal } from "@gorhom/portal";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Photo } from "../../../components/Photo";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { FittedPhoto, PhotoError } from "./FittedPhoto";

const CLOSE_PULL_DISTANCE = 80;

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Full screen: swipe sideways for the next photo, pinch to zoom, pull down to close. */
export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const pullDistance = useSharedValue(0);
  // A push or a link can open another screen above the one that owns this viewer.
  const isVisible = useIsFocused();
  useAndroidBackButton(onClose, isVisible);

  function renderPhoto(url: string): ReactElement {
    if (failedUrls.includes(url)) return <PhotoError />;
    return <FittedPhoto url={url} onError={() => setFailedUrls((others) => [...others, url])} />;
  }

  if (!isVisible) return null;
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityLabel="Photos"
        className="absolute inset-0 bg-black"
      >
        <StatusBar style="light" />
        <Gallery
          ref={galleryRef}
          data={urls}
          initialIndex={currentIndex}
          gap={16}
          keyExtractor={(url) => url}
          renderItem={renderPhoto}
          onIndexChange={setCurrentIndex}
          onVerticalPull={({ released, translateY }) => {
            "worklet";
            // The release is reported a frame late, when translateY is already returning to 0.
            if (released && pullDistance.get() > CLOSE_PULL_DISTANCE) scheduleOnRN(onClose);
            else pullDistance.set(Math.abs(translateY));
          }}
        />
        {/* Outside the gallery, whose gesture layer takes every touch on its items. */}
        {failedUrls.some((url) => url === urls[currentIndex]) && (
          <Button
            label="Retry"
            className="absolute top-1/2 mt-20 min-w-40 self-center"
            onPress={() => setFailedUrls([])}
          />
        )}
        <View
          className="absolute inset-x-4 flex-row items-center justify-between"
          style={{ top: insets.top + 8 }}
        >
          <Touchable
            accessibilityLabel="Close"
            onPress={onClose}
            className="h-[46px] w-[46px] items-center justify-center rounded-full bg-slate-800"
          >
            <Icon icon={X} color="on-dark" />
          </Touchable>
          {urls.length > 1 && (
            <View className="rounded-full bg-slate-800 px-3.5 py-1.5">
              <Text weight="semibold" color="on-dark" aria-live="polite">
                {currentIndex + 1} of {urls.length}
              </Text>
            </View>
          )}
        </View>
        {urls.length > 1 && (
          <View
            className="absolute inset-x-4 flex-row justify-center gap-2"
            style={{ bottom: insets.bottom + 16 }}
          >
            {urls.map((url, index) => (
              <Touchable
                key={url}
                accessibilityLabel={`Show photo ${index + 1}`}
                onPress={() => galleryRef.current?.setIndex(index)}
                className={`h-14 w-14 items-center justify-center overflow-hidden rounded-xl border-2 bg-slate-800 ${index === currentIndex ? "border-accent" : "border-slate-800"}`}
              >
                <Text weight="semibold" color="on-dark">
                  {index + 1}
                </Text>
                {!failedUrls.includes(url) && <Photo url={url} size="thumbnail" />}
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </Portal>
  );
}
