export interface Haptics {
  playTap(): void;
  playSuccess(): void;
  playWarning(): void;
}
