import { strToU8, Zip, ZipPassThrough } from 'fflate';
import type { WritableArchive } from '../../../../ports/archive-files';
import type { Cryptography } from '../../../../ports/cryptography';
import {
  CHECKSUMS_ENTRY_NAME,
  computeChecksum,
  MAX_ARCHIVE_BYTE_COUNT,
  MAX_ENTRY_BYTE_COUNT,
  MAX_ENTRY_COUNT,
} from './archive-format';
import { BackupError } from './backup-error';

export interface ArchiveWriter {
  addBytes(entryName: string, bytes: Uint8Array): Promise<void>;
  addJson(entryName: string, value: unknown): Promise<void>;
  finishArchive(): void;
}

/** Writes each entry to `file` at once, and throws rather than exceed a limit of the reader. */
export function createArchiveWriter(
  file: WritableArchive,
  cryptography: Cryptography,
): ArchiveWriter {
  const checksums = new Map<string, string>();
  let byteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    byteCount += chunk.length;
    if (byteCount > MAX_ARCHIVE_BYTE_COUNT) {
      throw new BackupError('too_large', `byteCount must be <= ${MAX_ARCHIVE_BYTE_COUNT}`);
    }
    file.appendBytes(chunk);
  });

  function writeEntry(entryName: string, bytes: Uint8Array): void {
    if (bytes.length > MAX_ENTRY_BYTE_COUNT || checksums.size >= MAX_ENTRY_COUNT) {
      throw new BackupError('too_large', `entry ${entryName} exceeds the size or count limit`);
    }
    const entry = new ZipPassThrough(entryName);
    zip.add(entry);
    entry.push(bytes, true);
  }

  async function addBytes(entryName: string, bytes: Uint8Array): Promise<void> {
    checksums.set(entryName, await computeChecksum(cryptography, bytes));
    writeEntry(entryName, bytes);
  }

  return {
    addBytes,
    addJson: (entryName, value) => addBytes(entryName, strToU8(JSON.stringify(value))),
    finishArchive() {
      writeEntry(CHECKSUMS_ENTRY_NAME, strToU8(JSON.stringify(Object.fromEntries(checksums))));
      zip.end();
    },
  };
}
