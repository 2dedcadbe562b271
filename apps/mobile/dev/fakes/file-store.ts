import type { FileStore } from '../../src/ports/file-store';
import { encodeBase64 } from './encode-base64';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  wav: 'audio/wav',
};

function createDataUri(path: string, content: Uint8Array | string): string {
  const mimeType = MIME_TYPES[path.slice(path.lastIndexOf('.') + 1)] ?? 'application/octet-stream';
  const base64 = typeof content === 'string' ? content : encodeBase64(content);
  return `data:${mimeType};base64,${base64}`;
}

/** Keeps each file in `files` as a data URI under its path, and calls `onChange` after each write. */
export function createFakeFileStore(
  files: Map<string, string>,
  onChange?: () => Promise<void>,
): FileStore {
  async function readBase64(path: string): Promise<string> {
    const base64 = files.get(path)?.split(',')[1];
    if (base64 === undefined) throw new Error(`no file exists at path ${path}`);
    return base64;
  }

  return {
    async writeFile(path, content) {
      files.set(path, createDataUri(path, content));
      await onChange?.();
    },
    readBase64,
    readBytes: async (path) =>
      Uint8Array.from(atob(await readBase64(path)), (character) => character.charCodeAt(0)),
    hasFile: (path) => files.has(path),
    listFiles: (directory) =>
      [...files]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, dataUri], insertionIndex) => ({
          path,
          byteCount: atob(dataUri.slice(dataUri.indexOf(',') + 1)).length,
          modificationTime: insertionIndex,
        })),
    getUri: (path) => files.get(path) ?? 'data:,',
    async deleteFile(path) {
      files.delete(path);
      await onChange?.();
    },
    async deleteAll() {
      files.clear();
      await onChange?.();
    },
  };
}
