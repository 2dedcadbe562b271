import { strFromU8 } from 'fflate';
import type { ZodType } from 'zod';
import type { ReadableArchive } from '../../../../ports/archive-files';
import type { Cryptography } from '../../../../ports/cryptography';
import {
  CHECKSUMS_ENTRY_NAME,
  checksumsSchema,
  computeChecksum,
  FORMAT_VERSION,
  HEADER_ENTRY_NAME,
  headerSchema,
} from './archive-format';
import { BackupError, parseArchiveData } from './backup-error';
import { readByteRange, readZipDirectory, startsWithEntry } from './zip-directory';

/** Both reads reject an entry that is missing or does not match its checksum. */
export interface ArchiveReader {
  /** The batches and files, in the order in which they were written. */
  entryNames: string[];
  readBytes(entryName: string): Promise<Uint8Array>;
  readJson<Value>(entryName: string, schema: ZodType<Value>): Promise<Value>;
}

function parseJson<Value>(bytes: Uint8Array, schema: ZodType<Value>): Value {
  return parseArchiveData(() => schema.parse(JSON.parse(strFromU8(bytes))));
}

export async function openArchiveReader(
  file: ReadableArchive,
  cryptography: Cryptography,
): Promise<ArchiveReader> {
  if (!startsWithEntry(file, HEADER_ENTRY_NAME)) {
    throw new BackupError('foreign', `the first entry is not ${HEADER_ENTRY_NAME}`);
  }
  const ranges = readZipDirectory(file);

  function readEntry(entryName: string): Uint8Array {
    const range = ranges.get(entryName);
    if (!range) throw new BackupError('damaged', `entry ${entryName} is missing`);
    return readByteRange(file, range);
  }

  const checksums = parseJson(readEntry(CHECKSUMS_ENTRY_NAME), checksumsSchema);

  async function readBytes(entryName: string): Promise<Uint8Array> {
    const bytes = readEntry(entryName);
    if ((await computeChecksum(cryptography, bytes)) !== checksums[entryName]) {
      throw new BackupError('damaged', `entry ${entryName} does not match its checksum`);
    }
    return bytes;
  }

  async function readJson<Value>(entryName: string, schema: ZodType<Value>): Promise<Value> {
    return parseJson(await readBytes(entryName), schema);
  }

  const { formatVersion } = await readJson(HEADER_ENTRY_NAME, headerSchema);
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newer_version',
      `formatVersion must be <= ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const entryNames = Object.keys(checksums).filter((name) => name !== HEADER_ENTRY_NAME);
  return { entryNames, readBytes, readJson };
}
