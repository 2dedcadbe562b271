export interface DirectoryUsage {
  fileCount: number;
  byteCount: number;
}

/**
 * Files that can be downloaded again. They are left out of the phone's backups, and the system may
 * delete any of them when storage runs low. Paths are relative.
 */
export interface DownloadStore {
  /** Atomic: a failed or aborted download rejects and leaves nothing at `path`. */
  downloadFile(url: string, path: string, signal: AbortSignal): Promise<void>;
  /** Returns undefined when the file is absent. */
  findUri(path: string): string | undefined;
  /** Counts the files directly in `directory`, which may be absent. */
  measureDirectory(directory: string): DirectoryUsage;
  /** Does nothing when `directory` is absent. */
  deleteDirectory(directory: string): Promise<void>;
  deleteAll(): Promise<void>;
  getFreeByteCount(): number;
}
