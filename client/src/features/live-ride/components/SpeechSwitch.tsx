import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { SwitchRow } from "../../../components/form/SwitchRow";
import { useServices } from "../../../services/useServices";

export function SpeechSwitch(): ReactNode {
  const { adapters, preferences } = useServices();
  const isSpeechEnabled = useStore(preferences, (state) => state.isSpeechEnabled);

  function setSpeechEnabled(isEnabled: boolean): void {
    preferences.setState({ isSpeechEnabled: isEnabled });
    if (!isEnabled) adapters.speech.stopSpeaking();
  }

  return (
    <SwitchRow
      icon={Volume2}
      title="Spoken guidance"
      subtitle="Turns, signals and notices"
      value={isSpeechEnabled}
      onValueChange={setSpeechEnabled}
    />
  );
}
