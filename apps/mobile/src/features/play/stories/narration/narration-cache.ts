import { LANGUAGES, type Language } from '@companion/contracts/language';
import type { Narration } from '@companion/contracts/narration';
import { listStories } from '@companion/stories/catalog';
import { loadStoryPages } from '@companion/stories/story-pages';
import type { Dependencies } from '../../../../ports/dependencies';
import { NARRATION_DIRECTORY, trimNarrationFiles } from './narration-storage';
import { computeDownloadPath } from './story-downloads';

interface NarrationCacheOptions extends Pick<Dependencies, 'cryptography' | 'fileStore'> {
  /** The voice of the latest download, which lets a lookup work without the server. */
  savedVoiceName: string | null;
  saveVoiceName: (voiceName: string) => void;
}

/** Audio files by text, language and voice. Both methods return a path in the file store. */
export interface NarrationCache {
  /** Also finds a page of a downloaded story. */
  findAudio(text: string, language: Language): Promise<string | undefined>;
  /** Audio in a new voice deletes the files of the previous voice. */
  storeAudio(narration: Narration, language: Language): Promise<string>;
}

export function createNarrationCache({
  cryptography,
  fileStore,
  savedVoiceName,
  saveVoiceName,
}: NarrationCacheOptions): NarrationCache {
  let currentVoiceName = savedVoiceName;

  async function computePath(text: string, language: Language, voiceName: string): Promise<string> {
    const hash = await cryptography.computeSha256(JSON.stringify([text, language, voiceName]));
    return `${NARRATION_DIRECTORY}/${hash}.wav`;
  }

  async function deleteVoiceFiles(voiceName: string): Promise<void> {
    for (const { text } of listStories().flatMap(({ id }) => loadStoryPages(id))) {
      const paths = await Promise.all(
        LANGUAGES.map((language) => computePath(text[language], language, voiceName)),
      );
      await Promise.all(paths.map((path) => fileStore.deleteFile(path)));
    }
  }

  return {
    async findAudio(text, language) {
      const downloadPath = await computeDownloadPath({ cryptography }, text, language);
      if (fileStore.hasFile(downloadPath)) return downloadPath;
      if (currentVoiceName === null) return undefined;
      const path = await computePath(text, language, currentVoiceName);
      return fileStore.hasFile(path) ? path : undefined;
    },
    async storeAudio({ text, voiceName, wavBase64 }, language) {
      if (voiceName !== currentVoiceName) {
        if (currentVoiceName !== null) await deleteVoiceFiles(currentVoiceName);
        currentVoiceName = voiceName;
        saveVoiceName(voiceName);
      }
      const path = await computePath(text, language, voiceName);
      await fileStore.writeFile(path, wavBase64);
      await trimNarrationFiles(fileStore);
      return path;
    },
  };
}
