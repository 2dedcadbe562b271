import type { ArchiveFiles, PickedArchive, WritableArchive } from '../../src/ports/archive-files';
import type { SimulatedDevice } from '../simulated-device';

/** `saveBytes` receives the whole file when it is closed, and returns its URI. */
export function createMemoryArchive(
  saveBytes: (bytes: Uint8Array<ArrayBuffer>) => string,
): WritableArchive {
  const chunks: Uint8Array[] = [];
  return {
    appendBytes: (bytes) => chunks.push(bytes),
    closeFile: () => saveBytes(Uint8Array.from(chunks.flatMap((chunk) => [...chunk]))),
    deleteFile: () => chunks.splice(0),
  };
}

export function createPickedArchive(bytes: Uint8Array): PickedArchive {
  const byteCount = bytes.length;
  return {
    byteCount,
    openFile: async () => ({
      byteCount,
      readBytes: (offset, length) => bytes.slice(offset, offset + length),
      closeFile: () => undefined,
    }),
  };
}

export function createFakeArchiveFiles(device: SimulatedDevice): ArchiveFiles {
  return {
    createFile: (fileName) =>
      createMemoryArchive((archiveBytes) => {
        device.setState({ archiveBytes });
        return `file:///cache/${fileName}`;
      }),
    async pickFile() {
      const { archiveBytes } = device.getState();
      return archiveBytes ? createPickedArchive(archiveBytes) : undefined;
    },
  };
}
