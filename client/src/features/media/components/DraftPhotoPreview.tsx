import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { Photo } from "../../../components/Photo";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import type { DraftPhoto, UploadState } from "../core/draftPhotos";

const OVERLAY_CLASS_NAME = "absolute inset-0 items-center justify-center gap-1.5";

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
      className={`${OVERLAY_CLASS_NAME} bg-black/60 px-3`}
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

interface StatusOverlayProps {
  icon: LucideIcon;
  label: string;
  className: string;
}

function StatusOverlay({ icon, label, className }: StatusOverlayProps): ReactNode {
  return (
    <View className={`${OVERLAY_CLASS_NAME} px-1 pt-4 ${className}`}>
      <Icon icon={icon} color="on-dark" />
      <Text
        variant="caption"
        weight="semibold"
        color="on-dark"
        className="text-center"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
      >
        {label}
      </Text>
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
      {uploadState?.status === "pending" && (
        <StatusOverlay icon={CloudUpload} label="Not sent yet" className="bg-black/60" />
      )}
      {uploadState?.status === "rejected" && (
        <StatusOverlay icon={CircleAlert} label="Can’t be used" className="bg-red-900/80" />
      )}
    </>
  );
}
