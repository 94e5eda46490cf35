import type { SocketTransport } from "../ports/SocketTransport";

export const socketTransport: SocketTransport = {
  connect(url, { onOpen, onMessage, onClose }) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = onOpen;
    webSocket.onmessage = (event) => onMessage(String(event.data));
    webSocket.onclose = (event) => onClose(event.code);
    return {
      send: (text) => webSocket.send(text),
      close: () => {
        // React Native ignores close() during the handshake on Android.
        webSocket.onopen = () => webSocket.close();
        webSocket.onmessage = null;
        webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};
