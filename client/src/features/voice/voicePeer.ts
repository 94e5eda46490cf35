import type {
  AudioSender,
  AudioTrack,
  PeerConnection,
  PeerConnectionState,
  WebRtc,
} from "../../ports/WebRtc";

/** The SFU forwards this many speakers at once, and refuses an offer for any other number. */
const SLOT_COUNT = 3;

/** One peer connection to the SFU. The SFU has no ICE restart, so it is never reused. */
export class VoicePeer {
  private readonly connection: PeerConnection;
  private readonly sender: AudioSender;
  private isClosed = false;

  constructor(
    readonly id: string,
    webRtc: WebRtc,
    onStateChange: (state: PeerConnectionState) => void,
  ) {
    // The SFU has a public address, so no STUN or TURN server is involved.
    this.connection = webRtc.createPeerConnection({ iceServers: [], bundlePolicy: "max-bundle" });
    this.sender = this.connection.addTransceiver("audio", { direction: "sendonly" }).sender;
    for (let slotIndex = 0; slotIndex < SLOT_COUNT; slotIndex += 1) {
      this.connection.addTransceiver("audio", { direction: "recvonly" });
    }
    this.connection.addEventListener("connectionstatechange", () => {
      // Unlike a browser, react-native-webrtc also reports a closure that the app asked for.
      if (!this.isClosed) onStateChange(this.connection.connectionState);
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

  /** Null sends no packets, whereas a disabled track would keep sending silence. */
  setTrack(track: AudioTrack | null): Promise<void> {
    return this.sender.replaceTrack(track);
  }

  close(): void {
    this.isClosed = true;
    this.connection.close();
  }
}
