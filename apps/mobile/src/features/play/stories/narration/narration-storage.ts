import type { FileStore } from '../../../../ports/file-store';

export const NARRATION_DIRECTORY = 'narration';
/** Apart from the cache, so that only the user deletes a downloaded story. */
export const STORY_DOWNLOAD_DIRECTORY = 'story-downloads';

/** About 100 minutes of audio. */
export const MAX_NARRATION_BYTE_COUNT = 300_000_000;

function listNarrationFiles(fileStore: FileStore): ReturnType<FileStore['listFiles']> {
  return [NARRATION_DIRECTORY, STORY_DOWNLOAD_DIRECTORY].flatMap((directory) =>
    fileStore.listFiles(directory),
  );
}

/** Deletes the cache and the downloaded stories. */
export async function deleteNarrationFiles(fileStore: FileStore): Promise<void> {
  for (const { path } of listNarrationFiles(fileStore)) await fileStore.deleteFile(path);
}

export function measureNarrationFiles(fileStore: FileStore): number {
  return listNarrationFiles(fileStore).reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Keeps the newest cached files that fit in `maxByteCount`. */
export async function trimNarrationFiles(
  fileStore: FileStore,
  maxByteCount = MAX_NARRATION_BYTE_COUNT,
): Promise<void> {
  const files = fileStore.listFiles(NARRATION_DIRECTORY);
  files.sort((first, second) => second.modificationTime - first.modificationTime);
  let totalByteCount = 0;
  for (const { path, byteCount } of files) {
    totalByteCount += byteCount;
    if (totalByteCount > maxByteCount) await fileStore.deleteFile(path);
  }
}
