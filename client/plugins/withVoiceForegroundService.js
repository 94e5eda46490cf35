const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";
const PERMISSIONS = [
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
  "android.permission.FOREGROUND_SERVICE_MICROPHONE",
];

/**
 * Gives the service of react-native-background-actions the types that voice chat starts it with.
 * The library declares none, and Android refuses a type that the manifest lacks.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withVoiceForegroundService(config) {
  const configWithPermissions = AndroidConfig.Permissions.withPermissions(config, PERMISSIONS);
  return withAndroidManifest(configWithPermissions, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    const attributes = {
      "android:name": SERVICE_NAME,
      "android:exported": "false",
      "android:foregroundServiceType": "mediaPlayback|microphone",
      // Swiping the app away ends its access to the microphone, even if no JavaScript runs.
      "android:stopWithTask": "true",
    };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
};
