/** The part of the W3C WebRTC API that voice uses. */

export interface AudioTrack {
  readonly id: string;
}

export interface SendParameters {
  encodings: { active?: boolean }[];
}

export interface AudioSender {
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
  replaceTrack(track: AudioTrack | null): Promise<void>;
}

export interface TransceiverOptions {
  direction: "sendonly" | "recvonly";
  sendEncodings?: SendParameters["encodings"];
}

export interface PeerConfiguration {
  iceServers: [];
  bundlePolicy: "max-bundle";
}

export type PeerConnectionState =
  "new" | "connecting" | "connected" | "disconnected" | "failed" | "closed";

export interface PeerConnection {
  readonly connectionState: PeerConnectionState;
  addEventListener(type: "connectionstatechange", listener: () => void): void;
  addTransceiver(kind: "audio", options: TransceiverOptions): { sender: AudioSender };
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: { type: "offer"; sdp: string }): Promise<void>;
  setRemoteDescription(description: { type: "answer"; sdp: string }): Promise<void>;
  close(): void;
}

export interface Microphone {
  track: AudioTrack;
  release(): void;
}

export interface WebRtc {
  /** The connection plays the audio that it receives. */
  createPeerConnection(configuration: PeerConfiguration): PeerConnection;
  /** Captures with echo cancellation and noise suppression. */
  openMicrophone(): Promise<Microphone>;
}
