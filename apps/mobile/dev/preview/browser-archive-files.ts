import type { ArchiveFiles } from '../../src/ports/archive-files';
import { createMemoryArchive, createPickedArchive } from '../fakes/archive-files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Downloads an exported archive, and picks one with the browser's file dialog. */
export function createBrowserArchiveFiles(): ArchiveFiles {
  return {
    createFile: (fileName) =>
      createMemoryArchive((bytes) => {
        const href = URL.createObjectURL(new Blob([bytes]));
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
        return href;
      }),
    async pickFile() {
      const file = await chooseFile();
      return file && createPickedArchive(new Uint8Array(await file.arrayBuffer()));
    },
  };
}
