import Headphones from "lucide-react-native/icons/headphones";
import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "../../../components/Banner";
import { SwitchRow } from "../../../components/form/SwitchRow";
import { PermissionPrompt } from "../../../components/states/PermissionPrompt";
import { isVoiceActive } from "../core/voiceState";
import { useVoiceChat, useVoiceState } from "../hooks/useVoice";

/** Turns voice on and off, and explains why the rider cannot speak. */
export function VoiceSection(): ReactNode {
  const voiceChat = useVoiceChat();
  const isActive = useVoiceState((state) => isVoiceActive(state.status));
  const isMutedByHost = useVoiceState((state) => state.isMutedByHost);

  return (
    <View>
      <SwitchRow
        icon={Headphones}
        title="Voice chat"
        subtitle={isActive ? "Stays on with the screen off" : "Off. You’re still on the map"}
        value={isActive}
        onValueChange={(isOn) => (isOn ? voiceChat.turnOn() : voiceChat.turnOff())}
      />
      {isMutedByHost && (
        <Banner
          tone="warning"
          icon={MicOff}
          message="The host muted you. You can still listen, chat and send signals."
          className="mx-4 my-2 rounded-control"
        />
      )}
      {isActive && (
        <PermissionPrompt
          permission="microphone"
          icon={MicOff}
          message="You can hear the group. To speak, give Byway access to your microphone."
          className="mx-4 my-2"
        />
      )}
    </View>
  );
}
