import Volume2 from "lucide-react-native/icons/volume-2";
import VolumeOff from "lucide-react-native/icons/volume-off";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { SwitchTile } from "../../../components/form/SwitchTile";
import { useServices } from "../../../services/useServices";

export function SpeechSwitch(): ReactNode {
  const { adapters, preferences } = useServices();
  const isSpeechEnabled = useStore(preferences, (state) => state.isSpeechEnabled);

  function setSpeechEnabled(isEnabled: boolean): void {
    preferences.setState({ isSpeechEnabled: isEnabled });
    if (!isEnabled) adapters.speech.stopSpeaking();
  }

  return (
    <SwitchTile
      icon={isSpeechEnabled ? Volume2 : VolumeOff}
      title="Spoken guidance"
      value={isSpeechEnabled}
      onValueChange={setSpeechEnabled}
    />
  );
}
