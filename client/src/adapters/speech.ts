import { speak, stop } from "expo-speech";

import { runDetached } from "../core/logging";
import type { SpeechSynthesizer } from "../ports/SpeechSynthesizer";

export const speech: SpeechSynthesizer = {
  speakText: (text) =>
    speak(text, {
      // Without a language, the text is pronounced as if it were in the phone's own.
      language: "en",
      // Unless voice is on, iOS silences the app's own audio session when the phone locks.
      useApplicationAudioSession: false,
    }),
  stopSpeaking: () => runDetached("stopSpeaking", stop()),
};
