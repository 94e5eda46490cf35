export interface NetworkMonitor {
  /** Reports the current state, then every change, including from one network to another. */
  subscribe(listener: (isNetworkAvailable: boolean) => void): () => void;
}
