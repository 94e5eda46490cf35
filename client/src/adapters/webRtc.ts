import { mediaDevices, RTCPeerConnection } from "react-native-webrtc";

import type { WebRtc } from "../ports/WebRtc";

export const webRtc: WebRtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

  async openMicrophone() {
    // The library ignores the W3C audio constraints. Echo cancellation and noise suppression are
    // libwebrtc's defaults on Android, and part of the voice processing unit on iOS.
    const stream = await mediaDevices.getUserMedia({ audio: true });
    const [track] = stream.getAudioTracks();
    if (track === undefined) throw new Error("getUserMedia returned no audio track");
    return {
      track,
      release() {
        // `stop` silences the track at once, but unlike a browser's it frees nothing.
        track.stop();
        stream.release();
      },
    };
  },
};
