import type { Language } from '@companion/contracts/language';
import { loadStoryPages } from '@companion/stories/story-pages';
import type { Dependencies } from '../../../../ports/dependencies';
import { fetchNarration } from './fetch-narration';
import { STORY_DOWNLOAD_DIRECTORY } from './narration-storage';

export interface StoryEdition {
  storyId: string;
  language: Language;
}

type DownloadDependencies = Pick<Dependencies, 'aiService' | 'cryptography' | 'fileStore'>;

export async function computeDownloadPath(
  { cryptography }: Pick<Dependencies, 'cryptography'>,
  text: string,
  language: Language,
): Promise<string> {
  const hash = await cryptography.computeSha256(JSON.stringify([text, language]));
  return `${STORY_DOWNLOAD_DIRECTORY}/${hash}.wav`;
}

function listPagePaths(
  dependencies: DownloadDependencies,
  { storyId, language }: StoryEdition,
): Promise<string[]> {
  return Promise.all(
    loadStoryPages(storyId).map(({ text }) =>
      computeDownloadPath(dependencies, text[language], language),
    ),
  );
}

export async function countDownloadedPages(
  dependencies: DownloadDependencies,
  edition: StoryEdition,
): Promise<number> {
  const paths = await listPagePaths(dependencies, edition);
  return paths.filter((path) => dependencies.fileStore.hasFile(path)).length;
}

/** Skips the pages that are already downloaded, so a retry resumes. */
export async function downloadStory(
  dependencies: DownloadDependencies,
  edition: StoryEdition,
  { signal, onPageSaved }: { signal: AbortSignal; onPageSaved: () => void },
): Promise<void> {
  const { aiService, fileStore } = dependencies;
  const paths = await listPagePaths(dependencies, edition);
  for (const [pageIndex, path] of paths.entries()) {
    if (fileStore.hasFile(path)) continue;
    const { wavBase64 } = await fetchNarration(aiService, { ...edition, pageIndex }, signal);
    await fileStore.writeFile(path, wavBase64);
    onPageSaved();
  }
}

export async function deleteStoryDownload(
  dependencies: DownloadDependencies,
  edition: StoryEdition,
): Promise<void> {
  const paths = await listPagePaths(dependencies, edition);
  await Promise.all(paths.map((path) => dependencies.fileStore.deleteFile(path)));
}
