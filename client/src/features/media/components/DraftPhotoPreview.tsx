import { Image } from "expo-image";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Photo } from "../../../components/Photo";
import { Text } from "../../../components/Text";
import type { DraftPhoto, UploadState } from "../core/draftPhotos";

const OVERLAY_CLASS_NAME = "absolute inset-0 items-center justify-center gap-1.5 bg-black/60 px-3";

function UploadProgress({ progress }: { progress: number }): ReactNode {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel="Uploading photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={OVERLAY_CLASS_NAME}
    >
      <Text weight="bold" color="on-dark">
        {percentage}%
      </Text>
      <View className="h-1 self-stretch overflow-hidden rounded-full bg-white/30">
        <View className="h-1 bg-accent" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}

interface DraftPhotoPreviewProps {
  photo: DraftPhoto;
  uploadState: UploadState | undefined;
}

/** Fills its parent with a form's photo and the state of its upload. */
export function DraftPhotoPreview({ photo, uploadState }: DraftPhotoPreviewProps): ReactNode {
  if ("url" in photo) return <Photo url={photo.url} size="thumbnail" />;
  return (
    <>
      <Image source={{ uri: photo.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {uploadState?.status === "uploading" && <UploadProgress progress={uploadState.progress} />}
      {uploadState?.status === "failed" && (
        <View className={OVERLAY_CLASS_NAME}>
          <Icon icon={CloudAlert} color="on-dark" />
          <Text variant="caption" weight="semibold" color="on-dark">
            Not sent
          </Text>
        </View>
      )}
    </>
  );
}
