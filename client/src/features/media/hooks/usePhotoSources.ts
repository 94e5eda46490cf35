import { useIsMutating, useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useStore } from "zustand";

import { showToast } from "../../../components/overlays/toasts";
import { logError } from "../../../core/logging";
import type { LocalPhoto, PhotoSource, PickOptions } from "../../../ports/PhotoPicker";
import { useServices } from "../../../services/useServices";

const SOURCES = [
  { source: "photos", title: "Choose photo", icon: Images },
  { source: "camera", title: "Take photo", icon: Camera },
] as const;

const PICKING_MUTATION_KEY = ["pickPhotos"];

/** True until the picked photos are converted, which continues after the picker has closed. */
export function useIsPickingPhotos(): boolean {
  return useIsMutating({ mutationKey: PICKING_MUTATION_KEY }) > 0;
}

export interface PhotoSourceAction {
  title: string;
  icon: LucideIcon;
  onPress: () => void;
}

interface PhotoSources {
  /** One action for each source whose permission is not denied. */
  actions: PhotoSourceAction[];
  isPicking: boolean;
}

export function usePhotoSources(
  options: PickOptions,
  onPick: (photos: LocalPhoto[]) => void,
): PhotoSources {
  const { adapters, permissions } = useServices();
  const permissionStatuses = useStore(permissions.store);
  const pickMutation = useMutation({
    mutationKey: PICKING_MUTATION_KEY,
    mutationFn: async (source: PhotoSource) => {
      const isGranted = await permissions.requestPermission(source);
      return isGranted ? adapters.photoPicker.pickPhotos(source, options) : [];
    },
    onSuccess: (photos) => onPick(photos),
    onError: (error) => {
      logError("pickPhotos", error);
      showToast("error", "That photo couldn’t be opened. Try another one.");
    },
  });

  const actions = SOURCES.filter(({ source }) => permissionStatuses[source] !== "denied").map(
    ({ source, title, icon }) => ({ title, icon, onPress: () => pickMutation.mutate(source) }),
  );
  return { actions, isPicking: pickMutation.isPending };
}
