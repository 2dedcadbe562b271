import type { RxDatabase } from 'rxdb/plugins/core';
import type { RecordKind } from '../../../database/records/record-kind';
import type { Dependencies } from '../../../ports/dependencies';

export interface BackupContext extends Pick<Dependencies, 'cryptography' | 'fileStore'> {
  database: RxDatabase;
  recordKinds: readonly RecordKind<unknown>[];
  /** Receives the completed fraction after each entry. It is awaited, so that it can let the UI render. */
  reportProgress: (fraction: number) => Promise<void>;
}
