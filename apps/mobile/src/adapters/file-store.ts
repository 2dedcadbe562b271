import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../ports/file-store';

const DATA_DIRECTORY_NAME = 'files';

function getFile(path: string): File {
  return new File(Paths.document, DATA_DIRECTORY_NAME, path);
}

function emptyCacheDirectory(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // iOS keeps system-owned entries here, such as Snapshots, which an app may not delete.
    }
  }
}

export function createFileStore(): FileStore {
  return {
    async writeFile(path, content) {
      const partialFile = new File(Paths.cache, `${randomUUID()}.partial`);
      partialFile.create();
      if (typeof content === 'string') partialFile.write(content, { encoding: 'base64' });
      else partialFile.write(content);

      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await partialFile.move(file, { overwrite: true });
    },
    readBase64: (path) => getFile(path).base64(),
    readBytes: (path) => getFile(path).bytes(),
    hasFile: (path) => getFile(path).exists,
    listFiles(path) {
      const directory = new Directory(Paths.document, DATA_DIRECTORY_NAME, path);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          path: `${path}/${file.name}`,
          byteCount: file.size,
          modificationTime: file.lastModified ?? 0,
        }));
    },
    getUri: (path) => getFile(path).uri,
    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async deleteAll() {
      const dataDirectory = new Directory(Paths.document, DATA_DIRECTORY_NAME);
      if (dataDirectory.exists) dataDirectory.delete();
      emptyCacheDirectory();
    },
  };
}
