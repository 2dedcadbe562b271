interface StoredFile {
  path: string;
  byteCount: number;
  modificationTime: number;
}

/**
 * The app's one data directory. Store the relative `path`, such as "scans/1.jpg", and never a URI:
 * iOS moves the directory on every update.
 */
export interface FileStore {
  /** Atomic: an interrupted write leaves nothing at `path`. A string is base64. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  readBase64(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  hasFile(path: string): boolean;
  /** Returns the files directly in `directory`, which may be absent. */
  listFiles(directory: string): StoredFile[];
  getUri(path: string): string;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Also empties the cache directory. */
  deleteAll(): Promise<void>;
}
