import type { VoiceStatus } from "./voiceState";

export type VoiceSummaryKind = "speaking" | "idle" | "muted" | "restricted" | "interrupted" | "off";

interface VoiceSummary {
  kind: VoiceSummaryKind;
  text: string;
}

interface VoiceSummaryInput {
  status: VoiceStatus;
  isMuted: boolean;
  isMutedByHost: boolean;
  isMicrophoneDenied: boolean;
  isSpeaking: boolean;
  otherSpeakerNames: readonly string[];
}

const SUMMARY_BY_STATUS: Record<Exclude<VoiceStatus, "connected">, VoiceSummary> = {
  off: { kind: "off", text: "Voice is off" },
  replaced: { kind: "off", text: "Voice moved to your other phone" },
  unsupported: { kind: "off", text: "Update Byway to use voice" },
  connecting: { kind: "idle", text: "Connecting to voice…" },
  reconnecting: { kind: "interrupted", text: "Reconnecting to voice…" },
};

function describeSpeakers([firstName, ...otherNames]: readonly string[]): string {
  if (otherNames.length === 0) return `${firstName} is speaking`;
  const others = otherNames.length === 1 ? otherNames[0] : `${otherNames.length} others`;
  return `${firstName} and ${others} are speaking`;
}

/** Returns the one fact about voice that matters most to a rider who can only glance. */
export function describeVoice(input: VoiceSummaryInput): VoiceSummary {
  const { status, otherSpeakerNames } = input;
  if (status !== "connected") return SUMMARY_BY_STATUS[status];
  if (otherSpeakerNames.length > 0) {
    return { kind: "speaking", text: describeSpeakers(otherSpeakerNames) };
  }
  if (input.isMutedByHost) return { kind: "restricted", text: "The host muted you" };
  if (input.isMicrophoneDenied) {
    return { kind: "restricted", text: "No microphone access" };
  }
  if (input.isMuted) return { kind: "muted", text: "You’re muted" };
  if (input.isSpeaking) return { kind: "speaking", text: "You’re speaking" };
  return { kind: "idle", text: "Your mic is on" };
}
