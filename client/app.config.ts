import type { ExpoConfig } from "expo/config";
import { withAndroidManifest } from "expo/config-plugins";

const APP_ID = "app.byway.mobile";
const ACCENT_COLOR = "#22c55e";
const CAMERA_PURPOSE = "Byway uses the camera for your posts and your profile picture.";
const MICROPHONE_PURPOSE = "Byway uses the microphone so that your group can hear you on a ride.";
const LOCATION_PURPOSE =
  "Byway uses your location to record rides, collect stamps and show you to your group while you ride together.";

const config: ExpoConfig = {
  name: "Byway",
  slug: "byway",
  scheme: "byway",
  version: "0.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { UIBackgroundModes: ["audio", "location"] },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      backgroundColor: ACCENT_COLOR,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
    permissions: [
      "android.permission.BLUETOOTH_CONNECT",
      // expo-task-manager delivers fixes through persisted jobs, which require it.
      "android.permission.RECEIVE_BOOT_COMPLETED",
    ],
    // Tracking starts in the foreground as a foreground service, which "While using" permits.
    blockedPermissions: [
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // iOS 27 terminates apps without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/splash.png", backgroundColor: "#0f172a" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Byway uses the photos you choose for your posts and your profile picture.",
        cameraPermission: CAMERA_PURPOSE,
        // `false` would remove RECORD_AUDIO from the whole app.
        microphonePermission: MICROPHONE_PURPOSE,
      },
    ],
    [
      "@config-plugins/react-native-webrtc",
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: MICROPHONE_PURPOSE },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT_COLOR }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    "react-native-map-link",
    "./plugins/withRetainedActivity",
    "./plugins/withVoiceForegroundService",
  ],
};

// A manifest mod runs only in an Android prebuild, so no other command needs the key.
export default withAndroidManifest(config, (manifestConfig) => {
  if (!process.env.GOOGLE_MAPS_API_KEY) {
    throw new Error("GOOGLE_MAPS_API_KEY is not set; the Android map crashes without it");
  }
  return manifestConfig;
});
