interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  /** Opens the system's share sheet. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies that `shareFile` has left in the cache. */
  deleteSharedFiles(): void;
}
