/** The part of the W3C WebRTC API that voice uses. */

export interface AudioTrack {
  readonly id: string;
}

export interface AudioSender {
  replaceTrack(track: AudioTrack | null): Promise<void>;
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
  addTransceiver(
    kind: "audio",
    init: { direction: "sendonly" | "recvonly" },
  ): { sender: AudioSender };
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
