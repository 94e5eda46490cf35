import { socketTransport as webSocketTransport } from "../../../client/src/adapters/socketTransport";
import type { SocketTransport } from "../../../client/src/ports/SocketTransport";
import { simulator } from "../simulation/simulator";

/** While the simulated phone is offline, a connection attempt gets no answer. */
export const socketTransport: SocketTransport = {
  connect: (url, listeners) =>
    simulator.store.getState().isOffline
      ? { send() {}, close() {} }
      : webSocketTransport.connect(url, listeners),
};
