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
import { type PhotoSourceAction, usePhotoSources } from "../../media/hooks/usePhotoSources";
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

function SourceButton({
  title,
  icon,
  onPress,
  isDisabled,
}: PhotoSourceAction & { isDisabled: boolean }): ReactNode {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-20 flex-1 items-center justify-center gap-1 rounded-control border border-dashed border-inactive bg-surface ${isDisabled ? "opacity-40" : "opacity-100"}`}
    >
      <Icon icon={icon} color="accent-text" size={24} />
      <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {title}
      </Text>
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

  if (photos.length === 0 && sources.actions.length === 0) return <PhotoAccessHint />;
  return (
    <View className="gap-2">
      <View className="flex-row items-baseline justify-between">
        <Text variant="secondary" weight="semibold">
          Photos
        </Text>
        <Text variant="caption" color="muted">
          {photos.length} of {MAX_POST_PHOTO_COUNT}
        </Text>
      </View>
      {(photos.length > 0 || sources.isPicking) && (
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
        </View>
      )}
      {remainingCount > 0 && (
        <View className="flex-row gap-2">
          {sources.actions.map((action) => (
            <SourceButton
              key={action.title}
              {...action}
              isDisabled={isDisabled || sources.isPicking}
            />
          ))}
        </View>
      )}
    </View>
  );
}
