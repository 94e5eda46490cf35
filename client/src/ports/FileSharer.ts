export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  /** Opens the system's share sheet. */
  shareFile(file: TextFile): Promise<void>;
}
