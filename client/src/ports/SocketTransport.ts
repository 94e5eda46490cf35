export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: (closeCode: number) => void;
}

export interface SocketConnection {
  send(text: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export interface SocketTransport {
  connect(url: string, listeners: SocketListeners): SocketConnection;
}
