export interface TextSharer {
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}
