import type { ClientFrame, ServerFrame, TourStatus } from "../api/generated";
import type { SocketListeners, SocketTransport } from "../ports/SocketTransport";

/** The server's end of the app's latest connection. */
export class FakeSocketTransport implements SocketTransport {
  /** One entry per connection attempt. */
  readonly requestedUrls: string[] = [];
  readonly sentFrames: ClientFrame[] = [];
  private listeners: SocketListeners | null = null;

  get isConnected() {
    return this.listeners !== null;
  }

  connect(url: string, listeners: SocketListeners) {
    this.requestedUrls.push(url);
    this.listeners = listeners;
    return {
      send: (text: string) => void this.sentFrames.push(JSON.parse(text)),
      close: () => {
        if (this.listeners === listeners) this.listeners = null;
      },
    };
  }

  acceptConnection(status: TourStatus = "live", serverTime = Date.now()) {
    this.listeners?.onOpen();
    this.emitFrame({ type: "ready", status, serverTime });
  }

  emitFrame(frame: ServerFrame) {
    this.listeners?.onMessage(JSON.stringify(frame));
  }

  dropConnection(closeCode = 1006) {
    this.listeners?.onClose(closeCode);
  }

  listSentFrames(type: ClientFrame["type"]) {
    return this.sentFrames.filter((frame) => frame.type === type);
  }
}
