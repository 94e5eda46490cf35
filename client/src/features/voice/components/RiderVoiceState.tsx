import AudioLines from "lucide-react-native/icons/audio-lines";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { UserSummary, VoiceParticipant } from "../../../api/generated";
import { Icon } from "../../../components/Icon";
import { showToast } from "../../../components/overlays/toasts";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useAccount } from "../../../services/useAccount";
import { useIsSpeaking, useVoiceChat, useVoiceState } from "../hooks/useVoice";

const APPEARANCES = {
  mutedByHost: { icon: MicOff, color: "warning-text", description: "is muted by the host" },
  speaking: { icon: AudioLines, color: "accent-text", description: "is speaking" },
  muted: { icon: MicOff, color: "muted", description: "is listening" },
  unmuted: { icon: Mic, color: "foreground", description: "has their mic on" },
} as const;

function getMicrophoneState(
  participant: VoiceParticipant,
  isSpeaking: boolean,
): keyof typeof APPEARANCES {
  if (participant.isMutedByHost) return "mutedByHost";
  if (isSpeaking) return "speaking";
  return participant.isMuted ? "muted" : "unmuted";
}

interface RiderVoiceStateProps {
  rider: Pick<UserSummary, "id" | "nickname">;
  isViewerHost: boolean;
}

/** A roster row's microphone state, which the host taps to mute. Empty for a rider not in voice. */
export function RiderVoiceState({ rider, isViewerHost }: RiderVoiceStateProps): ReactNode {
  const { userId: viewerId } = useAccount();
  const voiceChat = useVoiceChat();
  const participant = useVoiceState((state) => state.participantByUserId.get(rider.id));
  const isSpeaking = useIsSpeaking(rider.id);
  if (participant === undefined) return null;

  const { isMutedByHost } = participant;
  const { icon, color, description } = APPEARANCES[getMicrophoneState(participant, isSpeaking)];
  const stateLabel = `${rider.nickname} ${description}`;

  function toggleHostMute(): void {
    if (!voiceChat.setHostMute(rider.id, !isMutedByHost)) {
      showToast("error", "You’re offline. Try again when you have signal.");
    }
  }

  return isViewerHost && rider.id !== viewerId ? (
    <Touchable
      accessibilityLabel={isMutedByHost ? `Let ${rider.nickname} speak` : `Mute ${rider.nickname}`}
      accessibilityHint={stateLabel}
      onPress={toggleHostMute}
      className={`h-14 min-w-16 items-center justify-center gap-0.5 rounded-control px-1.5 ${isMutedByHost ? "bg-warning-soft" : "border border-border bg-surface"}`}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}>
        {isMutedByHost ? "Let speak" : "Mute"}
      </Text>
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      accessibilityLabel={stateLabel}
      className={`items-center ${isViewerHost ? "w-16" : "w-6"}`}
    >
      <Icon icon={icon} color={color} />
    </View>
  );
}
