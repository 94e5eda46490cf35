import { type AxiosAdapter, AxiosError, getAdapter } from "axios";

import type { NetworkMonitor } from "../../../client/src/ports/NetworkMonitor";
import { simulator } from "../simulation/simulator";

export const network: NetworkMonitor = {
  subscribe(listener) {
    listener(!simulator.store.getState().isOffline);
    return simulator.store.subscribe((state, previousState) => {
      if (state.isOffline !== previousState.isOffline) listener(!state.isOffline);
    });
  },
};

export const httpAdapter: AxiosAdapter = (config) =>
  simulator.store.getState().isOffline
    ? Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config))
    : getAdapter("xhr")(config);
