import type { RxDatabase } from 'rxdb/plugins/core';
import type { RecordKind } from '../../../database/records/record-kind';
import type { Cryptography } from '../../../ports/cryptography';
import type { FileStore } from '../../../ports/file-store';

export interface BackupContext {
  cryptography: Cryptography;
  fileStore: Pick<FileStore, 'hasFile' | 'readBytes' | 'writeFile'>;
  database: RxDatabase;
  recordKinds: readonly RecordKind<unknown>[];
  /** Receives the completed fraction after each entry. It is awaited, so that it can let the UI render. */
  reportProgress: (fraction: number) => Promise<void>;
}
