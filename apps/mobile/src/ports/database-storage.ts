import type { RxStorage } from 'rxdb/plugins/core';

export interface DatabaseStorage {
  rxStorage: RxStorage<unknown, unknown>;
  /** Deletes every row of every collection and leaves no trace. The database must be closed. */
  eraseAll(): Promise<void>;
}
