import type { VoiceParticipant } from "../../../api/generated";

type ActiveVoiceStatus = "connecting" | "connected" | "reconnecting";

/** "replaced": the rider joined on another phone. "unsupported": the SFU refused this one. */
export type InactiveVoiceStatus = "off" | "replaced" | "unsupported";

export type VoiceStatus = ActiveVoiceStatus | InactiveVoiceStatus;

export interface VoiceState {
  status: VoiceStatus;
  isMuted: boolean;
  isMutedByHost: boolean;
  participantByUserId: ReadonlyMap<string, VoiceParticipant>;
  speakerIds: readonly string[];
}

export const INITIAL_VOICE_STATE: VoiceState = {
  status: "off",
  isMuted: true,
  isMutedByHost: false,
  participantByUserId: new Map(),
  speakerIds: [],
};

export function isVoiceActive(status: VoiceStatus): status is ActiveVoiceStatus {
  return status === "connecting" || status === "connected" || status === "reconnecting";
}
