import { addEventListener, configure } from "@react-native-community/netinfo";

import type { NetworkMonitor } from "../ports/NetworkMonitor";

// NetInfo's own reachability test polls a Google server. The app probes its own API instead.
configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  // isConnected is null while unknown, when requests are worth attempting.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
