import { describeVoice } from "./describeVoice";

const UNMUTED_IN_SILENCE = {
  status: "connected",
  isMuted: false,
  isMutedByHost: false,
  isMicrophoneDenied: false,
  isSpeaking: false,
  otherSpeakerNames: [],
} as const;

it.each([
  [{}, "Your mic is on"],
  [{ isSpeaking: true }, "You’re speaking"],
  [{ isMuted: true }, "You’re muted"],
  [{ isMuted: true, isMutedByHost: true }, "The host muted you"],
  [{ isMuted: true, isMicrophoneDenied: true }, "No microphone access"],
  [{ otherSpeakerNames: ["Jordi"] }, "Jordi is speaking"],
  [{ otherSpeakerNames: ["Jordi", "Pau"] }, "Jordi and Pau are speaking"],
  [{ otherSpeakerNames: ["Jordi", "Pau", "Núria"] }, "Jordi and 2 others are speaking"],
  [{ status: "off" }, "Voice is off"],
  [{ status: "reconnecting" }, "Reconnecting to voice…"],
] as const)("describes %j as %s", (overrides, expectedText) => {
  expect(describeVoice({ ...UNMUTED_IN_SILENCE, ...overrides }).text).toBe(expectedText);
});

it("names the speaker to a rider who cannot speak", () => {
  const input = { ...UNMUTED_IN_SILENCE, isMicrophoneDenied: true, otherSpeakerNames: ["Pau"] };

  expect(describeVoice(input)).toEqual({ kind: "speaking", text: "Pau is speaking" });
});
