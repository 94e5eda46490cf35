import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useThemeColors } from "../../../theme/useThemeColors";
import { DraftPhotoPreview } from "../../media/components/DraftPhotoPreview";
import { PhotoAccessHint } from "../../media/components/PhotoAccessHint";
import { type DraftPhoto, getPhotoKey } from "../../media/core/draftPhotos";
import { usePhotoSources } from "../../media/hooks/usePhotoSources";
import type { PhotoUploads } from "../../media/hooks/usePhotoUploads";
import { MAX_POST_PHOTO_COUNT } from "../core/postDraft";

function GridCell({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="w-1/3 p-1">
      <View className="aspect-square w-full justify-center overflow-hidden rounded-control bg-surface">
        {children}
      </View>
    </View>
  );
}

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-black/70">
        <Icon icon={X} color="on-dark" size={16} />
      </View>
    </Touchable>
  );
}

interface PhotoListFieldProps {
  photos: DraftPhoto[];
  uploads: PhotoUploads;
  isDisabled: boolean;
  onChange: (photos: DraftPhoto[]) => void;
}

export function PhotoListField({
  photos,
  uploads,
  isDisabled,
  onChange,
}: PhotoListFieldProps): ReactNode {
  const colors = useThemeColors();
  const remainingCount = MAX_POST_PHOTO_COUNT - photos.length;
  const sources = usePhotoSources({ maxCount: remainingCount }, (pickedPhotos) =>
    onChange([...photos, ...pickedPhotos]),
  );
  const addActions = remainingCount > 0 && !sources.isPicking ? sources.actions : [];

  if (photos.length === 0 && sources.actions.length === 0) return <PhotoAccessHint />;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-baseline justify-between">
        <Text variant="secondary" weight="semibold">
          Photos
        </Text>
        <Text variant="caption" color="muted">
          {photos.length} of {MAX_POST_PHOTO_COUNT}
        </Text>
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <GridCell key={getPhotoKey(photo)}>
            <DraftPhotoPreview photo={photo} uploadState={uploads.getUploadState(photo)} />
            {!isDisabled && (
              <RemoveButton
                label={`Remove photo ${index + 1}`}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              />
            )}
          </GridCell>
        ))}
        {sources.isPicking && (
          <GridCell>
            <ActivityIndicator accessibilityLabel="Preparing photos" color={colors.muted} />
          </GridCell>
        )}
        {addActions.map(({ title, icon, onPress }) => (
          <GridCell key={title}>
            <Touchable
              disabled={isDisabled}
              onPress={onPress}
              className="flex-1 items-center justify-center gap-1.5 rounded-control border border-dashed border-route-dimmed"
            >
              <Icon icon={icon} color="accent-text" size={26} />
              <Text
                variant="caption"
                weight="semibold"
                className="text-center"
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
              >
                {title}
              </Text>
            </Touchable>
          </GridCell>
        ))}
      </View>
    </View>
  );
}
