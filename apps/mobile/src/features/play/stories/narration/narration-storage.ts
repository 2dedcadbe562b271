import type { FileStore } from '../../../../ports/file-store';

export const NARRATION_DIRECTORY = 'narration';
/** Apart from the cache, so that only the user deletes a downloaded story. */
export const STORY_DOWNLOAD_DIRECTORY = 'story-downloads';

/** About 100 minutes of audio. */
export const MAX_NARRATION_BYTE_COUNT = 300_000_000;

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
