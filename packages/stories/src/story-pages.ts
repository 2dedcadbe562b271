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

/** Metro evaluates this module, and so these files, when the first story opens. */
const CONTENT_BY_STORY_ID = new Map<string, unknown>(
  Object.entries({
    adam,
    hud,
    ibrahim,
    isa,
    ismail,
    muhammad,
    musa,
    nuh,
    salih,
    sulayman,
    yunus,
    yusuf,
  }),
);

const pagesByStoryId = new Map<string, StoryPage[]>();

/** Returns an empty array for an unknown `storyId`. */
export function loadStoryPages(storyId: string): readonly StoryPage[] {
  const content = CONTENT_BY_STORY_ID.get(storyId);
  if (content === undefined) return [];

  const pages = pagesByStoryId.get(storyId) ?? storyPageSchema.array().parse(content);
  pagesByStoryId.set(storyId, pages);
  return pages;
}
