import type { VoiceCloseReason, VoiceParticipant } from "../api/generated";
import { getTourSocketPool } from "../features/realtime/tourSocketPool";
import { getVoiceChat } from "../features/voice/voiceChat";
import { createTestDevice } from "./testDevice";

export function buildParticipant(
  userId: string,
  overrides: Partial<VoiceParticipant> = {},
): VoiceParticipant {
  return { userId, isMuted: true, isMutedByHost: false, ...overrides };
}

/** Marta on a live ride, with her first voice offer sent and not yet answered. */
export async function startVoiceRide() {
  const { adapters, openAccount } = createTestDevice();
  const { socketTransport } = adapters;
  const account = await openAccount();
  const voiceChat = getVoiceChat(account);

  const listOffers = () =>
    socketTransport.sentFrames.filter((frame) => frame.type === "voice_offer");
  const getPeerId = () => listOffers().at(-1)?.peerId ?? "";

  async function acceptSocket() {
    socketTransport.acceptConnection();
    await jest.advanceTimersByTimeAsync(0);
  }

  function answerOffer() {
    socketTransport.emitFrame({ type: "voice_answer", peerId: getPeerId(), sdp: "answer" });
  }

  function closePeer(reason: VoiceCloseReason) {
    socketTransport.emitFrame({ type: "voice_closed", peerId: getPeerId(), reason });
  }

  function emitParticipants(...participants: VoiceParticipant[]) {
    socketTransport.emitFrame({ type: "voice_participants", participants });
  }

  voiceChat.joinRide(getTourSocketPool(account).acquireSocket("tour").socket);
  await acceptSocket();
  const server = { acceptSocket, listOffers, answerOffer, closePeer, emitParticipants };
  return { ...adapters, account, voiceChat, server, getState: () => voiceChat.store.getState() };
}

export async function connectVoiceRide() {
  const ride = await startVoiceRide();
  ride.server.answerOffer();
  ride.webRtc.latestConnection.setState("connected");
  return ride;
}
