import { runDetached } from "../../../client/src/core/logging";
import type { AudioSession } from "../../../client/src/ports/AudioSession";
import type { WebRtc } from "../../../client/src/ports/WebRtc";
import { simulator } from "../simulation/simulator";

function closeWhenOffline(connection: RTCPeerConnection): void {
  const unsubscribe = simulator.store.subscribe(({ isOffline }) => {
    if (!isOffline) return;
    unsubscribe();
    connection.close();
    connection.dispatchEvent(new Event("connectionstatechange"));
  });
}

export const webRtc: WebRtc = {
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    // A phone plays every remote track by itself, whereas a browser needs an element for each.
    connection.addEventListener("track", ({ track }) => {
      const player = new Audio();
      player.srcObject = new MediaStream([track]);
      runDetached("play remote audio", player.play());
    });
    closeWhenOffline(connection);
    return connection;
  },

  async openMicrophone() {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: true, noiseSuppression: true },
    });
    const [track] = stream.getAudioTracks();
    if (track === undefined) throw new Error("getUserMedia returned no audio track");
    return { track, release: () => track.stop() };
  },
};

/** A browser routes audio by itself, and has no lock screen to outlast. */
export const audioSession: AudioSession = {
  requestHeadsetAccess: () => Promise.resolve(),
  start: () => Promise.resolve(),
  enableMicrophone: () => Promise.resolve(),
  stop: () => Promise.resolve(),
};
