import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { DownloadStore } from '../ports/download-store';

/** Below the cache directory, because expo-file-system cannot exclude documents from iCloud. */
const ROOT_DIRECTORY_NAME = 'downloads';

function getFile(path: string): File {
  return new File(Paths.cache, ROOT_DIRECTORY_NAME, path);
}

function getDirectory(...segments: string[]): Directory {
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, ...segments);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Rejects on abort itself, because Android can leave a cancelled download pending. */
function transferFile(url: string, file: File, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new Error(`download of ${url} was aborted`));
    signal.addEventListener('abort', handleAbort);
    File.downloadFileAsync(url, file, { signal })
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

export function createDownloadStore(): DownloadStore {
  return {
    async downloadFile(url, path, signal) {
      // Android writes straight to the destination, and leaves what it has when it fails.
      const partialFile = new File(Paths.cache, `${randomUUID()}.partial`);
      try {
        await transferFile(url, partialFile, signal);
        const file = getFile(path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        await partialFile.move(file, { overwrite: true });
      } catch (error) {
        deleteIfPresent(partialFile);
        throw error;
      }
    },
    findUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : undefined;
    },
    measureDirectory(path) {
      const directory = getDirectory(path);
      if (!directory.exists) return { fileCount: 0, byteCount: 0 };
      return { fileCount: directory.list().length, byteCount: directory.size ?? 0 };
    },
    deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),
    deleteAll: async () => deleteIfPresent(getDirectory()),
    getFreeByteCount: () => Paths.availableDiskSpace,
  };
}
