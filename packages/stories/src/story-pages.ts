import adam from '../content/pages/adam.json';
import hud from '../content/pages/hud.json';
import ibrahim from '../content/pages/ibrahim.json';
import isa from '../content/pages/isa.json';
import ismail from '../content/pages/ismail.json';
import muhammad from '../content/pages/muhammad.json';
import musa from '../content/pages/musa.json';
import nuh from '../content/pages/nuh.json';
import salih from '../content/pages/salih.json';
import sulayman from '../content/pages/sulayman.json';
import yunus from '../content/pages/yunus.json';
import yusuf from '../content/pages/yusuf.json';
import { storyPageSchema, type StoryPage } from './story-schema';

/** Functions, because Metro evaluates an import where it is first read: here, one story at a time. */
const CONTENT_LOADERS = new Map<string, () => unknown>([
  ['adam', () => adam],
  ['nuh', () => nuh],
  ['hud', () => hud],
  ['salih', () => salih],
  ['ibrahim', () => ibrahim],
  ['ismail', () => ismail],
  ['yusuf', () => yusuf],
  ['musa', () => musa],
  ['sulayman', () => sulayman],
  ['yunus', () => yunus],
  ['isa', () => isa],
  ['muhammad', () => muhammad],
]);

const pagesByStoryId = new Map<string, StoryPage[]>();

/** Returns an empty array for an unknown `storyId`. */
export function loadStoryPages(storyId: string): readonly StoryPage[] {
  const loadContent = CONTENT_LOADERS.get(storyId);
  if (!loadContent) return [];

  const pages = pagesByStoryId.get(storyId) ?? storyPageSchema.array().parse(loadContent());
  pagesByStoryId.set(storyId, pages);
  return pages;
}
