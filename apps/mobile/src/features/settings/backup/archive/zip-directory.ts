import { strFromU8 } from 'fflate';
import type { ReadableArchive } from '../../../../ports/archive-files';
import { MAX_ENTRY_BYTE_COUNT } from './archive-format';
import { BackupError, parseArchiveData } from './backup-error';

// Offsets follow section 4.3 of PKWARE's APPNOTE.TXT. fflate's readers do not fit: `unzipSync` needs
// the whole file in memory, and `Unzip` truncates an entry that contains a descriptor's signature.

const LOCAL_HEADER_LENGTH = 30;
const CENTRAL_HEADER_LENGTH = 46;
const END_RECORD_LENGTH = 22;
const END_RECORD_SIGNATURE = 0x06054b50;

export interface ByteRange {
  offset: number;
  length: number;
}

function createDataView({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

export function readByteRange(file: ReadableArchive, { offset, length }: ByteRange): Uint8Array {
  if (length > MAX_ENTRY_BYTE_COUNT || offset + length > file.byteCount) {
    throw new BackupError('damaged', `invalid range with offset ${offset} and length ${length}`);
  }
  return file.readBytes(offset, length);
}

/** Also works for a truncated file, which has no directory. */
export function startsWithEntry(file: ReadableArchive, entryName: string): boolean {
  return strFromU8(file.readBytes(LOCAL_HEADER_LENGTH, entryName.length), true) === entryName;
}

/** Maps entry names to their data. Supports what ArchiveWriter writes: no extra fields or comments. */
export function readZipDirectory(file: ReadableArchive): Map<string, ByteRange> {
  const endRecord = createDataView(
    file.readBytes(file.byteCount - END_RECORD_LENGTH, END_RECORD_LENGTH),
  );
  if (endRecord.getUint32(0, true) !== END_RECORD_SIGNATURE) {
    throw new BackupError('damaged', 'the end of central directory record is missing');
  }
  const directory = readByteRange(file, {
    offset: endRecord.getUint32(16, true),
    length: endRecord.getUint32(12, true),
  });
  return parseArchiveData(() => parseCentralDirectory(directory));
}

function parseCentralDirectory(directory: Uint8Array): Map<string, ByteRange> {
  const ranges = new Map<string, ByteRange>();
  let remainingBytes = directory;
  while (remainingBytes.length > 0) {
    const header = createDataView(remainingBytes);
    const length = header.getUint32(20, true);
    const nameLength = header.getUint16(28, true);
    const localHeaderOffset = header.getUint32(42, true);
    const nameEnd = CENTRAL_HEADER_LENGTH + nameLength;
    const name = strFromU8(remainingBytes.subarray(CENTRAL_HEADER_LENGTH, nameEnd));
    ranges.set(name, { offset: localHeaderOffset + LOCAL_HEADER_LENGTH + nameLength, length });
    remainingBytes = remainingBytes.subarray(nameEnd);
  }
  return ranges;
}
