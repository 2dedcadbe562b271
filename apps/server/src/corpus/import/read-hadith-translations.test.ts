import { describe, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  writeEdition,
  writeHadeethEnc,
} from '../../../dev/harness/synthetic-corpus';
import links from './hadeethenc-links.json';
import { readHadithTranslations } from './read-hadith-translations';

const URDU_TEXT = 'آزمائشی متن';

/** Looks up a hadith of Bukhari that has one HadeethEnc record, linked by `linkType`. */
function findTranslation({ language, linkType, urduText }) {
  const [ref, [id]] = Object.entries(links[linkType]).find(([key]) => key.startsWith('bukhari:'));
  const corpusDirectory = createTemporaryDirectory();
  writeHadeethEnc(corpusDirectory, language, id);
  if (urduText) {
    const hadithnumber = Number(ref.split(':')[1]);
    writeEdition(corpusDirectory, 'urd', 'bukhari', [{ hadithnumber, text: urduText }]);
  }
  return readHadithTranslations(corpusDirectory, language).findTranslation({
    ref,
    arabicText: 'نص تجريبي',
  });
}

describe('readHadithTranslations', () => {
  it('prefers HadeethEnc, with its explanation and version, for the same wording', () => {
    expect(findTranslation({ language: 'ur', linkType: 'same', urduText: URDU_TEXT })).toEqual({
      language: 'ur',
      text: 'Synthetic translation',
      explanation: 'Synthetic explanation',
      publisher: 'HadeethEnc.com, v1.0.0',
    });
  });

  it("prefers the collection's translation to that of a variant", () => {
    const translation = findTranslation({
      language: 'ur',
      linkType: 'variant',
      urduText: URDU_TEXT,
    });

    expect(translation.text).toBe(URDU_TEXT);
  });

  it.each(['variant', 'parallel'])('gives a %s its own Arabic', (linkType) => {
    expect(findTranslation({ language: 'fr', linkType }).variantArabicText).toBe('لفظ تجريبي');
  });

  it('offers no variant in English', () => {
    expect(findTranslation({ language: 'en', linkType: 'variant' })).toBeUndefined();
  });

  it('withholds a translation that is far longer than its Arabic', () => {
    const urduText = URDU_TEXT.repeat(10);

    expect(findTranslation({ language: 'ur', linkType: 'variant', urduText }).text).not.toBe(
      urduText,
    );
  });

  it.each([65065, 10877])('links no ref to the weak record %i', (id) => {
    expect(Object.values(links).flatMap(Object.values).flat()).not.toContain(id);
  });
});
