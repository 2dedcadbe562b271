import adam from '../content/pages/adam.json';
import { storyPageSchema, type StoryPage } from './story-schema';

/** Functions, because Metro evaluates an import where it is first read: here, one story at a time. */
const CONTENT_LOADERS = new Map<string, () => unknown>([['adam', () => adam]]);

const pagesByStoryId = new Map<string, StoryPage[]>();

/** Returns an empty array for an unknown `storyId`. */
export function loadStoryPages(storyId: string): readonly StoryPage[] {
  const loadContent = CONTENT_LOADERS.get(storyId);
  if (!loadContent) return [];

  const pages = pagesByStoryId.get(storyId) ?? storyPageSchema.array().parse(loadContent());
  pagesByStoryId.set(storyId, pages);
  return pages;
}
