import type { AudioSession } from "../ports/AudioSession";
import type {
  AudioSender,
  AudioTrack,
  PeerConfiguration,
  PeerConnection,
  PeerConnectionState,
  SendParameters,
  TransceiverOptions,
  WebRtc,
} from "../ports/WebRtc";

class FakeAudioSender implements AudioSender {
  track: AudioTrack | null = null;

  setParameters = jest.fn(async ({ encodings }: SendParameters) => {
    this.isTransmitting = encodings.some((encoding) => encoding.active);
  });

  /** As on a phone, `isTransmitting` follows the encoding's `active` flag and ignores `track`. */
  constructor(public isTransmitting: boolean) {}

  getParameters() {
    return { encodings: [{ active: this.isTransmitting }] };
  }

  async replaceTrack(track: AudioTrack | null) {
    this.track = track;
  }
}

class FakePeerConnection implements PeerConnection {
  connectionState: PeerConnectionState = "new";
  microphoneSender = new FakeAudioSender(false);
  readonly directions: string[] = [];
  private stateListener?: () => void;

  createOffer = async () => ({ sdp: "offer" });
  setLocalDescription = async () => {};
  setRemoteDescription = jest.fn(async () => {});

  constructor(readonly configuration: PeerConfiguration) {}

  addEventListener(_type: "connectionstatechange", listener: () => void) {
    this.stateListener = listener;
  }

  addTransceiver(_kind: "audio", { direction, sendEncodings }: TransceiverOptions) {
    this.directions.push(direction);
    const sender = new FakeAudioSender(sendEncodings?.[0]?.active ?? true);
    if (direction === "sendonly") this.microphoneSender = sender;
    return { sender };
  }

  setState(state: PeerConnectionState) {
    this.connectionState = state;
    this.stateListener?.();
  }

  close() {
    this.setState("closed");
  }
}

export class FakeWebRtc implements WebRtc {
  readonly connections: FakePeerConnection[] = [];
  openMicrophoneCount = 0;

  openMicrophone = jest.fn(async () => {
    this.openMicrophoneCount += 1;
    const release = () => {
      this.openMicrophoneCount -= 1;
    };
    return { track: { id: "microphone" }, release };
  });

  get latestConnection() {
    const connection = this.connections.at(-1);
    if (connection === undefined) throw new Error("No peer connection has been created");
    return connection;
  }

  listConnectionStates() {
    return this.connections.map((connection) => connection.connectionState);
  }

  createPeerConnection(configuration: PeerConfiguration) {
    this.connections.push(new FakePeerConnection(configuration));
    return this.latestConnection;
  }
}

export class FakeAudioSession implements AudioSession {
  requestHeadsetAccess = jest.fn(async () => {});
  start = jest.fn(async () => {});
  enableMicrophone = jest.fn(async () => {});
  stop = jest.fn(async () => {});
}
