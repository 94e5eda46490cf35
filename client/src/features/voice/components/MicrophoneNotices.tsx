import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "../../../components/Banner";
import { PermissionPrompt } from "../../../components/states/PermissionPrompt";
import { isVoiceActive } from "../core/voiceState";
import { useVoiceState } from "../hooks/useVoice";

/** Explains why the rider cannot speak. */
export function MicrophoneNotices(): ReactNode {
  const isActive = useVoiceState((state) => isVoiceActive(state.status));
  const isMutedByHost = useVoiceState((state) => state.isMutedByHost);

  return (
    <View>
      {isMutedByHost && (
        <Banner
          tone="warning"
          icon={MicOff}
          message="The host muted you. You can still listen, chat and send signals."
          className="mx-4 mb-2 rounded-control"
        />
      )}
      {isActive && (
        <PermissionPrompt
          permission="microphone"
          icon={MicOff}
          message="You can hear the group. To speak, give Byway access to your microphone."
          className="mx-4 mb-2"
        />
      )}
    </View>
  );
}
