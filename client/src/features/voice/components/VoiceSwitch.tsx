import HeadphoneOff from "lucide-react-native/icons/headphone-off";
import Headphones from "lucide-react-native/icons/headphones";
import type { ReactNode } from "react";

import { SwitchTile } from "../../../components/form/SwitchTile";
import { isVoiceActive } from "../core/voiceState";
import { useVoiceChat, useVoiceState } from "../hooks/useVoice";

export function VoiceSwitch(): ReactNode {
  const voiceChat = useVoiceChat();
  const isActive = useVoiceState((state) => isVoiceActive(state.status));
  return (
    <SwitchTile
      icon={isActive ? Headphones : HeadphoneOff}
      title="Voice chat"
      value={isActive}
      onValueChange={(isOn) => (isOn ? voiceChat.turnOn() : voiceChat.turnOff())}
    />
  );
}
