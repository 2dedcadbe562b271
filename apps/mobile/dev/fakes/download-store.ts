import type { DownloadStore } from '../../src/ports/download-store';
import type { SimulatedDevice } from '../simulated-device';

const FILE_BYTE_COUNT = 200_000;
const TRANSFER_DURATION_MS = 40;

/** Makes no request, and keeps only the paths, in memory. */
export function createFakeDownloadStore(device: SimulatedDevice): DownloadStore {
  const paths = new Set<string>();
  const listPaths = (directory: string): string[] =>
    [...paths].filter((path) => path.startsWith(`${directory}/`));

  return {
    async downloadFile(url, path, signal) {
      await new Promise((resolve) => setTimeout(resolve, TRANSFER_DURATION_MS));
      if (signal.aborted || !device.getState().isOnline)
        throw new Error(`download of ${url} was interrupted`);
      paths.add(path);
    },
    findUri: (path) => (paths.has(path) ? `file:///downloads/${path}` : undefined),
    measureDirectory(directory) {
      const fileCount = listPaths(directory).length;
      return { fileCount, byteCount: fileCount * FILE_BYTE_COUNT };
    },
    async deleteDirectory(directory) {
      for (const path of listPaths(directory)) paths.delete(path);
    },
    deleteAll: async () => paths.clear(),
    getFreeByteCount: () => device.getState().freeByteCount,
  };
}
