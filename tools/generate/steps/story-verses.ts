import { parseQuranRef, type VerseRange } from '@companion/scripture/source-ref';
import { listStories } from '@companion/stories/catalog';
import { loadStoryPages } from '@companion/stories/story-pages';
import { createContentAssets, resolveContentPath } from '../content-assets';
import type { GenerateStep } from '../generate-step';

function listCitedRanges(storyId: string): VerseRange[] {
  return loadStoryPages(storyId)
    .flatMap(({ sources }) => sources)
    .flatMap(({ ref }) => parseQuranRef(ref) ?? []);
}

/** Lets a verse list the stories that cite it without loading their pages. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveContentPath('story_verses'),
  inputPaths: [],
  createFiles: () =>
    createContentAssets({
      ranges: Object.fromEntries(listStories().map(({ id }) => [id, listCitedRanges(id)])),
    }),
};
