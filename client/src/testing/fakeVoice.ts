import type { AudioSession } from "../ports/AudioSession";
import type {
  AudioTrack,
  PeerConfiguration,
  PeerConnection,
  PeerConnectionState,
  WebRtc,
} from "../ports/WebRtc";

class FakePeerConnection implements PeerConnection {
  connectionState: PeerConnectionState = "new";
  sentTrack: AudioTrack | null = null;
  readonly directions: string[] = [];
  private stateListener?: () => void;

  createOffer = async () => ({ sdp: "offer" });
  setLocalDescription = async () => {};
  setRemoteDescription = jest.fn(async () => {});

  constructor(readonly configuration: PeerConfiguration) {}

  addEventListener(_type: "connectionstatechange", listener: () => void) {
    this.stateListener = listener;
  }

  addTransceiver(_kind: "audio", { direction }: { direction: string }) {
    this.directions.push(direction);
    const replaceTrack = async (track: AudioTrack | null) => {
      this.sentTrack = track;
    };
    return { sender: { replaceTrack } };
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
