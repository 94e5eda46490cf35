export interface SpeechSynthesizer {
  /** Speaks English text, after any text that is still being spoken. */
  speakText(text: string): void;
  stopSpeaking(): void;
}
