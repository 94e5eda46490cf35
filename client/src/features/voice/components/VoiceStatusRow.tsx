import type { LucideIcon } from "lucide-react-native";
import AudioLines from "lucide-react-native/icons/audio-lines";
import HeadphoneOff from "lucide-react-native/icons/headphone-off";
import Headphones from "lucide-react-native/icons/headphones";
import MicOff from "lucide-react-native/icons/mic-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { UserSummary } from "../../../api/generated";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useAccount } from "../../../services/useAccount";
import { usePermissionStatus } from "../../../services/useServices";
import type { ColorName } from "../../../theme/colors";
import { describeVoice, type VoiceSummaryKind } from "../core/describeVoice";
import { useVoiceState } from "../hooks/useVoice";

/** A longer text needs the whole row on a small phone. */
const MAX_TEXT_LENGTH_BESIDE_COUNT = 26;

const APPEARANCES: Record<VoiceSummaryKind, { icon: LucideIcon; color: ColorName }> = {
  speaking: { icon: AudioLines, color: "accent-text" },
  idle: { icon: Headphones, color: "muted" },
  muted: { icon: MicOff, color: "muted" },
  restricted: { icon: MicOff, color: "warning-text" },
  interrupted: { icon: RefreshCw, color: "warning-text" },
  off: { icon: HeadphoneOff, color: "muted" },
};

interface VoiceStatusRowProps {
  members: readonly { user: UserSummary }[];
}

export function VoiceStatusRow({ members }: VoiceStatusRowProps): ReactNode {
  const { userId } = useAccount();
  const state = useVoiceState((currentState) => currentState);
  const isMicrophoneDenied = usePermissionStatus("microphone") === "denied";

  const { kind, text } = describeVoice({
    ...state,
    isMicrophoneDenied,
    isSpeaking: state.speakerIds.includes(userId),
    otherSpeakerNames: state.speakerIds
      .filter((id) => id !== userId)
      .map((id) => members.find(({ user }) => user.id === id)?.user.nickname ?? "Someone"),
  });
  const { icon, color } = APPEARANCES[kind];
  const participantCount = state.participantByUserId.size;
  const isCountShown = participantCount > 0 && text.length <= MAX_TEXT_LENGTH_BESIDE_COUNT;

  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon icon={icon} color={color} />
      <Text
        variant="cardTitle"
        weight="semibold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        className="flex-1"
      >
        {text}
      </Text>
      {isCountShown && (
        <Text variant="secondary" color="muted">{`${participantCount} in voice`}</Text>
      )}
    </View>
  );
}
