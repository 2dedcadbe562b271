export interface WritableArchive {
  appendBytes(bytes: Uint8Array): void;
  /** Returns a URI that the share sheet accepts. */
  closeFile(): string;
  /** Replaces `closeFile` after a failure. */
  deleteFile(): void;
}

export interface ReadableArchive {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  closeFile(): void;
}

export interface PickedArchive {
  byteCount: number;
  /** May copy the file, so check `byteCount` first. */
  openFile(): Promise<ReadableArchive>;
}

/** Files that leave or enter the app and are too large to hold in memory. */
export interface ArchiveFiles {
  /** Creates a temporary file, and deletes the previous one. */
  createFile(fileName: string): WritableArchive;
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedArchive | undefined>;
}
