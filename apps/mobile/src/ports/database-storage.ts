import type { RxStorage } from 'rxdb/plugins/core';

export interface DatabaseStorage {
  rxStorage: RxStorage<unknown, unknown>;
  /** Calls `listener` whenever a read or write finds the file corrupt. Returns the unsubscribe function. */
  subscribeToCorruption(listener: () => void): () => void;
  /** Renames the database's files, so that the next open creates an empty one. It must be closed. */
  quarantineFiles(): Promise<void>;
  /** Deletes the database's files, quarantined ones too. It must be closed. */
  eraseAll(): Promise<void>;
}
