import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from "../ports/PermissionProvider";

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

type PermissionCall = () => Promise<PermissionResponse>;

const CALLS: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  photos: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
  camera: {
    get: ImagePicker.getCameraPermissionsAsync,
    request: ImagePicker.requestCameraPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
};

function convertResponse({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const permissions: PermissionProvider = {
  getStatus: async (name) => convertResponse(await CALLS[name].get()),
  requestPermission: async (name) => convertResponse(await CALLS[name].request()),
  openSystemSettings: () => Linking.openSettings(),
};
