import { useStore } from "zustand";

import { useAccount } from "../../../services/useAccount";
import type { VoiceState } from "../core/voiceState";
import { getVoiceChat, type VoiceChat } from "../voiceChat";

export function useVoiceChat(): VoiceChat {
  return getVoiceChat(useAccount());
}

export function useVoiceState<Value>(selectValue: (state: VoiceState) => Value): Value {
  return useStore(useVoiceChat().store, selectValue);
}

export function useIsSpeaking(userId: string): boolean {
  return useVoiceState((state) => state.speakerIds.includes(userId));
}
