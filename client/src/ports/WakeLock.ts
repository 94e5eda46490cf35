export interface WakeLock {
  /** Keeps the screen on while any lock is held. Returns the function that releases this one. */
  acquireLock(): () => void;
}
