import { PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import { RTCAudioSession } from "react-native-webrtc";

import type { AudioSession } from "../ports/AudioSession";
import { VoiceForegroundService } from "./voiceForegroundService";

const FIRST_API_LEVEL_WITH_BLUETOOTH_CONNECT = 31;

export function createAudioSession(): AudioSession {
  // iOS needs no service: the `audio` background mode covers an active session.
  const foregroundService = Platform.OS === "android" ? new VoiceForegroundService() : null;

  return {
    async requestHeadsetAccess() {
      if (Platform.OS === "android" && Platform.Version >= FIRST_API_LEVEL_WITH_BLUETOOTH_CONNECT) {
        await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT");
      }
    },

    async start() {
      // Both modes prefer a headset. Without one, "audio" would use the earpiece, and it lets the
      // proximity sensor turn the map off.
      InCallManager.start({ media: "video" });
      // Otherwise libwebrtc deactivates the iOS session when a peer connection closes, and a locked
      // phone cannot activate it for the next one.
      RTCAudioSession.audioSessionDidActivate();
      await foregroundService?.setTypes(["mediaPlayback"]);
    },

    async enableMicrophone() {
      await foregroundService?.setTypes(["mediaPlayback", "microphone"]);
    },

    async stop({ keepsScreenOn }) {
      RTCAudioSession.audioSessionDidDeactivate();
      // This also clears the system flag that expo-keep-awake has set.
      InCallManager.stop();
      if (keepsScreenOn) InCallManager.setKeepScreenOn(true);
      await foregroundService?.setTypes([]);
    },
  };
}
