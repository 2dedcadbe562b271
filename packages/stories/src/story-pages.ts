import adam from '../content/pages/adam.json';
import alYasa from '../content/pages/al-yasa.json';
import ayyub from '../content/pages/ayyub.json';
import dawud from '../content/pages/dawud.json';
import dhulKifl from '../content/pages/dhul-kifl.json';
import harun from '../content/pages/harun.json';
import hud from '../content/pages/hud.json';
import ibrahim from '../content/pages/ibrahim.json';
import idris from '../content/pages/idris.json';
import ilyas from '../content/pages/ilyas.json';
import isa from '../content/pages/isa.json';
import ishaq from '../content/pages/ishaq.json';
import ismail from '../content/pages/ismail.json';
import lut from '../content/pages/lut.json';
import muhammad from '../content/pages/muhammad.json';
import musa from '../content/pages/musa.json';
import nuh from '../content/pages/nuh.json';
import salih from '../content/pages/salih.json';
import shuayb from '../content/pages/shuayb.json';
import sulayman from '../content/pages/sulayman.json';
import yahya from '../content/pages/yahya.json';
import yaqub from '../content/pages/yaqub.json';
import yunus from '../content/pages/yunus.json';
import yusuf from '../content/pages/yusuf.json';
import zakariyya from '../content/pages/zakariyya.json';
import { storyPageSchema, type StoryPage } from './story-schema';

/** Metro evaluates this module, and so these files, when the first story opens. */
const CONTENT_BY_STORY_ID = new Map<string, unknown>(
  Object.entries({
    adam,
    'al-yasa': alYasa,
    ayyub,
    dawud,
    'dhul-kifl': dhulKifl,
    harun,
    hud,
    ibrahim,
    idris,
    ilyas,
    isa,
    ishaq,
    ismail,
    lut,
    muhammad,
    musa,
    nuh,
    salih,
    shuayb,
    sulayman,
    yahya,
    yaqub,
    yunus,
    yusuf,
    zakariyya,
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
