import type {
  AudioSender,
  AudioTrack,
  PeerConnection,
  PeerConnectionState,
  WebRtc,
} from "../../ports/WebRtc";

/** The SFU forwards this many speakers at once, and refuses an offer for any other number. */
const SLOT_COUNT = 3;

/**
 * One peer connection to the SFU. The SFU has no ICE restart, so it is never reused.
 *
 * Muting deactivates the sender's encoding. Having no track is enough only in a browser: on a phone,
 * libwebrtc records and feeds the microphone to every active encoding, with or without a track.
 */
export class VoicePeer {
  private readonly connection: PeerConnection;
  private readonly sender: AudioSender;
  private isRetired = false;

  constructor(
    readonly id: string,
    webRtc: WebRtc,
    onStateChange: (state: PeerConnectionState) => void,
  ) {
    // The SFU has a public address, so no STUN or TURN server is involved.
    this.connection = webRtc.createPeerConnection({ iceServers: [], bundlePolicy: "max-bundle" });
    this.sender = this.connection.addTransceiver("audio", {
      direction: "sendonly",
      sendEncodings: [{ active: false }],
    }).sender;
    for (let slotIndex = 0; slotIndex < SLOT_COUNT; slotIndex += 1) {
      this.connection.addTransceiver("audio", { direction: "recvonly" });
    }
    this.connection.addEventListener("connectionstatechange", () => {
      if (!this.isRetired) onStateChange(this.connection.connectionState);
    });
  }

  /** The offer has no candidates: the SFU learns the address from the connectivity checks. */
  async createOffer(): Promise<string> {
    const { sdp = "" } = await this.connection.createOffer();
    await this.connection.setLocalDescription({ type: "offer", sdp });
    return sdp;
  }

  acceptAnswer(sdp: string): Promise<void> {
    return this.connection.setRemoteDescription({ type: "answer", sdp });
  }

  /** Null mutes: no packets are sent. */
  async setTrack(track: AudioTrack | null): Promise<void> {
    const parameters = this.sender.getParameters();
    for (const encoding of parameters.encodings) encoding.active = track !== null;
    // Both start at once, so that the second half of an unmute cannot overtake a later mute.
    await Promise.all([this.sender.setParameters(parameters), this.sender.replaceTrack(track)]);
  }

  /** Stops sending and reporting state changes, but keeps playing. Closes if it cannot mute. */
  retire(): void {
    this.isRetired = true;
    this.setTrack(null).catch(() => this.close());
  }

  close(): void {
    // Unlike a browser, react-native-webrtc also reports a closure that the app asked for.
    this.isRetired = true;
    this.connection.close();
  }
}
