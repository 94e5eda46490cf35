import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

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

/** Unlike iOS, Android reports the permission as granted while the phone's location is off. */
async function isLocationSwitchedOff(): Promise<boolean> {
  return Platform.OS === "android" && !(await Location.hasServicesEnabledAsync());
}

async function getLocationPermission(): Promise<PermissionResponse> {
  const response = await Location.getForegroundPermissionsAsync();
  if (!response.granted) return response;
  return { granted: !(await isLocationSwitchedOff()), canAskAgain: true };
}

async function requestLocationPermission(): Promise<PermissionResponse> {
  const response = await Location.requestForegroundPermissionsAsync();
  if (!response.granted || !(await isLocationSwitchedOff())) return response;
  // The system's dialog for switching location on rejects when the rider declines.
  const isSwitchedOn = await Location.enableNetworkProviderAsync().then(
    () => true,
    () => false,
  );
  return { granted: isSwitchedOn, canAskAgain: true };
}

const CALLS: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  location: { get: getLocationPermission, request: requestLocationPermission },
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
