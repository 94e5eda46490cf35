const { AndroidConfig, withAndroidManifest, withMainActivity } = require("expo/config-plugins");

// Expo's template already has dark mode, rotation, window size and keyboards. `density` is left
// out, because mounted views keep the pixel values that React Native gave them.
const HANDLED_CONFIG_CHANGES = [
  // A Bluetooth remote connects as a directional pad or a touch screen.
  "navigation",
  "touchscreen",
  "fontScale",
  "fontWeightAdjustment",
  "locale",
  "layoutDirection",
  "colorMode",
];

const ANDROID_11_CONDITION = "Build.VERSION.SDK_INT <= Build.VERSION_CODES.R";

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withHandledConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const existingChanges = activity.$["android:configChanges"]?.split("|") ?? [];
    const changes = new Set([...existingChanges, ...HANDLED_CONFIG_CHANGES]);
    activity.$["android:configChanges"] = [...changes].join("|");
    return manifestConfig;
  });
}

/**
 * In Expo's template, Back on the first screen moves the task to the background only up to
 * Android 11. Later versions finish the activity if a notification or a link launched it.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withBackToBackground(config) {
  return withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig;
    modResults.contents = modResults.contents.replace(ANDROID_11_CONDITION, "true");
    return activityConfig;
  });
}

/**
 * Keeps Android from destroying the activity, which makes the rider leave the ride and shuts down
 * the engine of expo-speech.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withRetainedActivity(config) {
  return withBackToBackground(withHandledConfigChanges(config));
};
