import { LANGUAGES } from '@companion/contracts/language';
import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { describe, expect, it } from 'vitest';
import { listStories } from './catalog';
import { expandHonorifics } from './expand-honorifics';
import { loadStoryPages } from './story-pages';

const REQUIRED_STORY_IDS = ['adam', 'nuh', 'ibrahim', 'yusuf', 'musa', 'yunus', 'isa', 'muhammad'];
const MAX_SPEECH_INPUT_LENGTH = 4096;
const HONORIFIC_PATTERNS = {
  en: /peace be upon|ﷺ/,
  ur: /علیہ\S* السلام|ﷺ/,
  bn: /\(আ\.\)|আলাইহাস সালাম|ﷺ/,
  ms: /alaih\w+ssalam|ﷺ/,
  so: /calayh\w+ salaam|ﷺ/,
  fr: /paix sur|ﷺ/,
};

it('has at least 12 prophets, among them the required ones', () => {
  const storyIds = listStories().map(({ id }) => id);

  expect(new Set(storyIds).size).toBeGreaterThanOrEqual(12);
  expect(storyIds).toEqual(expect.arrayContaining(REQUIRED_STORY_IDS));
});

it('gives every page its own combination of landscape and objects', () => {
  const sceneKeys = listStories()
    .flatMap(({ id }) => loadStoryPages(id))
    .map(({ scene }) =>
      [scene.landscape, ...new Set(scene.objects.map(({ name }) => name).sort())].join(),
    );

  expect(sceneKeys.filter((key, index) => sceneKeys.indexOf(key) !== index)).toEqual([]);
});

describe.each(listStories())('$id', ({ id, name, pageCount }) => {
  const pages = loadStoryPages(id);

  it('has 6 to 10 pages', () => {
    expect(pages.length).toBeGreaterThanOrEqual(6);
    expect(pages.length).toBeLessThanOrEqual(10);
  });

  it('has the page count of its catalog entry', () => {
    expect(pages).toHaveLength(pageCount);
  });

  it('has 60 to 120 English words on each page', () => {
    const wordCounts = pages.map(({ text }) => text.en.split(' ').length);

    expect(wordCounts.filter((count) => count < 60 || count > 120)).toEqual([]);
  });

  it('cites only sources that the app can open', () => {
    const refs = pages.flatMap(({ sources }) => sources.map(({ ref }) => ref));

    expect(refs.filter((ref) => !parseQuranRef(ref) && !getHadithSummary(ref))).toEqual([]);
  });

  it('has an honorific in each language on each page that names the prophet', () => {
    const namingPages = pages.filter(({ text }) => text.en.includes(name.en));
    const textsWithoutHonorific = LANGUAGES.flatMap((language) =>
      namingPages
        .map(({ text }) => text[language])
        .filter((text) => !HONORIFIC_PATTERNS[language].test(text)),
    );

    expect(textsWithoutHonorific).toEqual([]);
  });

  it('has no translation that is much shorter than the English', () => {
    const shortTexts = pages.flatMap(({ text }) =>
      Object.values(text).filter((translation) => translation.length < text.en.length * 0.7),
    );

    expect(shortTexts).toEqual([]);
  });

  it('fits each page into one speech request', () => {
    const spokenLengths = LANGUAGES.flatMap((language) =>
      pages.map(({ text }) => expandHonorifics(text[language], language).length),
    );

    expect(Math.max(...spokenLengths)).toBeLessThanOrEqual(MAX_SPEECH_INPUT_LENGTH);
  });
});
