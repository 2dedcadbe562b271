import { z } from 'zod';
import type { Cryptography } from '../../../../ports/cryptography';

/*
 * A backup is an uncompressed ZIP file with these entries:
 *
 *   islamic-ai-companion.json     the header, always first
 *   collections/<name>/<n>.json   a batch of documents
 *   files/<path>                  the file of a document
 *   checksums.json                the SHA-256 of every other entry
 */

export const FORMAT_VERSION = 1;
export const HEADER_ENTRY_NAME = 'islamic-ai-companion.json';
export const CHECKSUMS_ENTRY_NAME = 'checksums.json';
export const BATCH_ENTRY_PREFIX = 'collections/';
export const FILE_ENTRY_PREFIX = 'files/';

/** Offsets above this overflow a signed 32-bit integer. */
export const MAX_ARCHIVE_BYTE_COUNT = 2 ** 31 - 1;
/** The limit of a ZIP file without the ZIP64 extension. */
export const MAX_ENTRY_COUNT = 0xffff;
/** An entry is held in memory whole. This is several times the largest photo or batch. */
export const MAX_ENTRY_BYTE_COUNT = 32 * 1024 * 1024;

export const headerSchema = z.object({ formatVersion: z.int().min(1) });

export const batchSchema = z.object({
  /** The collection's name and schema version when the backup was made. */
  name: z.string(),
  version: z.int().min(0),
  documents: z.array(z.unknown()),
});

export const checksumsSchema = z.record(z.string(), z.string());

export async function computeChecksum(
  cryptography: Cryptography,
  bytes: Uint8Array,
): Promise<string> {
  const digest = new Uint8Array(await cryptography.computeBytesSha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
