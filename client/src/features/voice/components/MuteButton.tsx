import type { LucideIcon } from "lucide-react-native";
import Headphones from "lucide-react-native/icons/headphones";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactNode } from "react";

import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/overlays/toasts";
import { Text } from "../../../components/Text";
import { TONES } from "../../../components/tones";
import { Touchable } from "../../../components/Touchable";
import { logError, runDetached } from "../../../core/logging";
import { useAdapters, usePermissionStatus } from "../../../services/useServices";
import { isVoiceActive } from "../core/voiceState";
import { useVoiceChat, useVoiceState } from "../hooks/useVoice";

const APPEARANCES = {
  transmitting: { className: "bg-accent", color: "on-accent" },
  available: { className: "border-2 border-accent bg-raised", color: "foreground" },
  restricted: TONES.warning,
} as const;

interface VoiceAction {
  label: string;
  icon: LucideIcon;
  appearance: keyof typeof APPEARANCES;
  /** Null disables the button. */
  onPress: (() => void) | null;
}

function reportMicrophoneFailure(error: unknown): void {
  logError("unmuteMicrophone", error);
  showToast("error", "Your microphone isn’t available. Another app may be using it.");
}

function useVoiceAction(): VoiceAction {
  const voiceChat = useVoiceChat();
  const { permissions } = useAdapters();
  const isActive = useVoiceState((state) => isVoiceActive(state.status));
  const isMuted = useVoiceState((state) => state.isMuted);
  const isMutedByHost = useVoiceState((state) => state.isMutedByHost);
  const isMicrophoneDenied = usePermissionStatus("microphone") === "denied";

  if (!isActive) {
    const onPress = (): void => voiceChat.turnOn();
    return { label: "Join voice", icon: Headphones, appearance: "available", onPress };
  }
  if (isMutedByHost) {
    return { label: "Muted", icon: MicOff, appearance: "restricted", onPress: null };
  }
  if (!isMuted) {
    const onPress = (): void => voiceChat.muteMicrophone();
    return { label: "Mute", icon: Mic, appearance: "transmitting", onPress };
  }
  if (isMicrophoneDenied) {
    const onPress = (): void => runDetached("openSystemSettings", permissions.openSystemSettings());
    return { label: "Allow mic", icon: MicOff, appearance: "restricted", onPress };
  }
  const onPress = (): void => void voiceChat.unmuteMicrophone().catch(reportMicrophoneFailure);
  return { label: "Unmute", icon: MicOff, appearance: "available", onPress };
}

/** The one voice control that is used with gloves on. It fills the width of its parent. */
export function MuteButton(): ReactNode {
  const { haptics } = useAdapters();
  const { label, icon, appearance, onPress } = useVoiceAction();
  const { className, color } = APPEARANCES[appearance];

  function handlePress(): void {
    haptics.playTap();
    onPress?.();
  }

  return (
    <Touchable
      accessibilityLabel={label}
      disabled={onPress === null}
      onPress={handlePress}
      className={`min-h-[72px] grow items-center justify-center gap-1 rounded-card px-2 ${className}`}
    >
      <Icon icon={icon} color={color} size={26} />
      <Text weight="bold" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}
