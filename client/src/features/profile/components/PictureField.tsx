import Camera from "lucide-react-native/icons/camera";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { ActionSheet, type SheetAction } from "../../../components/overlays/ActionSheet";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { DraftPhotoPreview } from "../../media/components/DraftPhotoPreview";
import { PhotoAccessHint } from "../../media/components/PhotoAccessHint";
import type { DraftPhoto } from "../../media/core/draftPhotos";
import { usePhotoSources } from "../../media/hooks/usePhotoSources";
import type { PhotoUploads } from "../../media/hooks/usePhotoUploads";

interface PictureFieldProps {
  photo: DraftPhoto | null;
  uploads: PhotoUploads;
  isDisabled: boolean;
  onChange: (photo: DraftPhoto | null) => void;
}

export function PictureField({
  photo,
  uploads,
  isDisabled,
  onChange,
}: PictureFieldProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sources = usePhotoSources({ maxCount: 1, isSquare: true }, ([pickedPhoto]) => {
    if (pickedPhoto) onChange(pickedPhoto);
  });
  const removeAction: SheetAction = {
    title: "Remove picture",
    icon: Trash,
    isDestructive: true,
    onPress: () => onChange(null),
  };
  const actions = photo ? [...sources.actions, removeAction] : sources.actions;

  if (actions.length === 0) return <PhotoAccessHint />;
  return (
    <View className="items-center">
      <Touchable
        disabled={isDisabled || sources.isPicking}
        onPress={() => setIsSheetOpen(true)}
        className="items-center gap-2"
      >
        <View>
          <View className="h-28 w-28 items-center justify-center overflow-hidden rounded-full border border-border bg-surface">
            {photo ? (
              <DraftPhotoPreview photo={photo} uploadState={uploads.getUploadState(photo)} />
            ) : (
              <Icon icon={UserRound} color="muted" size={48} strokeWidth={1.5} />
            )}
          </View>
          <View className="absolute -bottom-0.5 -right-0.5 h-10 w-10 items-center justify-center rounded-full border-[3px] border-background bg-accent">
            <Icon icon={Camera} color="on-accent" size={18} />
          </View>
        </View>
        <Text weight="semibold" color="accent-text">
          {photo ? "Change picture" : "Add a picture"}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title="Profile picture"
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
