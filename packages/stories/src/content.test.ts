import { LANGUAGES } from '@companion/contracts/language';
import { getHadithSummary } from '@companion/scripture/hadith-summaries';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { describe, expect, it } from 'vitest';
import { listStories } from './catalog';
import { loadStoryPages } from './story-pages';
import { loadStoryQuestions } from './story-questions';

const MAX_ENGLISH_WORD_COUNT = 45;
const MAX_PAGE_LENGTH = 260;
const HONORIFIC_PATTERNS = {
  en: /peace be upon|ﷺ/,
  ur: /علیہ\S* السلام|ﷺ/,
  bn: /\(আ\.\)|আলাইহাস সালাম|ﷺ/,
  ms: /alaih\w+ssalam|ﷺ/,
  so: /calayh\w+ salaam|ﷺ/,
  fr: /paix sur|ﷺ/,
};

it('has a story for each of the 25 prophets', () => {
  expect(new Set(listStories().map(({ id }) => id)).size).toBe(25);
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
  const questions = loadStoryQuestions(id);

  it('has the page count of its catalog entry', () => {
    expect(pages).toHaveLength(pageCount);
  });

  it('has few enough English words on each page for a young child', () => {
    const wordCounts = pages.map(({ text }) => text.en.split(' ').length);

    expect(wordCounts.filter((count) => count > MAX_ENGLISH_WORD_COUNT)).toEqual([]);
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
      Object.values(text).filter((translation) => translation.length < text.en.length * 0.6),
    );

    expect(shortTexts).toEqual([]);
  });

  it('has short pages in every language', () => {
    const texts = pages.flatMap(({ text }) => Object.values(text));

    expect(texts.filter((text) => text.length > MAX_PAGE_LENGTH)).toEqual([]);
  });

  it('ends with three questions', () => {
    expect(questions).toHaveLength(3);
  });

  it('asks only about sources that its pages cite', () => {
    const pageRefs = pages.flatMap(({ sources }) => sources.map(({ ref }) => ref));

    expect(pageRefs).toEqual(expect.arrayContaining(questions.map(({ source }) => source.ref)));
  });

  it('has distinct options for each question in every language', () => {
    const optionLists = LANGUAGES.flatMap((language) =>
      questions.map(({ answer, distractors }) =>
        [answer, ...distractors].map((option) => option[language]),
      ),
    );

    expect(optionLists.filter((options) => new Set(options).size < options.length)).toEqual([]);
  });
});
