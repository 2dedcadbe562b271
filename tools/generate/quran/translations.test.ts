import { LANGUAGES } from '@companion/contracts/language';
import { describe, expect, it } from 'vitest';
import { TRANSLATION_FILES } from '../../../apps/server/src/corpus/import/corpus-files';
import {
  createTemporaryDirectory,
  writeCorpusFile,
} from '../../../apps/server/dev/harness/synthetic-corpus';
import { readDevelopmentVerses, readSurahs } from './npm-sources';
import { cleanVerseText, readFootnotes, readTranslation } from './translations';

describe('readTranslation', () => {
  it('uses the published edition when its file exists', () => {
    const corpusDirectory = createTemporaryDirectory();
    writeCorpusFile(
      corpusDirectory,
      TRANSLATION_FILES.en,
      JSON.stringify({ 1: [{ text: '(1) Synthetic verse[2]' }] }),
    );

    expect(readTranslation('en', corpusDirectory)).toEqual({
      credit: expect.stringContaining('QuranEnc.com'),
      isPublished: true,
      verses: [['Synthetic verse']],
    });
  });

  it('throws for a corrupt published edition', () => {
    const corpusDirectory = createTemporaryDirectory();
    writeCorpusFile(corpusDirectory, TRANSLATION_FILES.en, '<html>');

    expect(() => readTranslation('en', corpusDirectory)).toThrow(
      'english_saheeh.json is unreadable or corrupt',
    );
  });

  it.each(LANGUAGES)('falls back to a complete development edition for %s', (language) => {
    const { isPublished, verses } = readTranslation(language, createTemporaryDirectory());

    expect(isPublished).toBe(false);
    expect(verses.map(({ length }) => length)).toEqual(
      readSurahs().map(({ verseCount }) => verseCount),
    );
  });

  it('realigns the Somali verses after the missing 6:91', () => {
    const { verses } = readTranslation('so', createTemporaryDirectory());

    expect(verses[5][164]).toBe(cleanVerseText(readDevelopmentVerses('QuranSomali')[5][163]));
  });

  it.each([
    ['so', 6, 91],
    ['ms', 27, 30],
    ['en', 78, 6],
    ['bn', 2, 230],
  ])('leaves the defective %s verse %i:%i empty', (language, surahNumber, verseNumber) => {
    const { verses } = readTranslation(language, createTemporaryDirectory());

    expect(verses[surahNumber - 1][verseNumber - 1]).toBe('');
  });
});

describe('a published edition', () => {
  function writeEdition(language, entry) {
    const corpusDirectory = createTemporaryDirectory();
    const surahs = readSurahs().map(({ number, verseCount }) => [
      number,
      Array(verseCount).fill(entry),
    ]);
    writeCorpusFile(
      corpusDirectory,
      TRANSLATION_FILES[language],
      JSON.stringify(Object.fromEntries(surahs)),
    );
    return corpusDirectory;
  }

  it.each([
    [5, 1],
    [6, 37],
    [65, 3],
  ])('withholds the wrong Bengali verse %i:%i', (surahNumber, verseNumber) => {
    const { verses } = readTranslation('bn', writeEdition('bn', { text: 'নমুনা' }));

    expect(verses[surahNumber - 1].slice(verseNumber - 1, verseNumber + 1)).toEqual(['', 'নমুনা']);
  });

  it('loses only the stray character of Urdu 17:23', () => {
    const { verses } = readTranslation('ur', writeEdition('ur', { text: 'نمونہ.[1] s' }));

    expect(verses[16][22]).toBe('نمونہ.');
  });

  it('keeps the markers of a verse with its footnotes', () => {
    const entry = { text: '(1) Synthetic[2] verse', footnotes: '[2] A note\n [3] Another' };

    expect(readFootnotes('en', writeEdition('en', entry))[0][1]).toEqual({
      markedText: 'Synthetic[2] verse',
      footnotes: '[2] A note\n[3] Another',
    });
  });
});

describe('cleanVerseText', () => {
  it.each([
    ['a verse number', '12. Synthetic verse', 'Synthetic verse'],
    ['a footnote marker', 'Synthetic [71], verse', 'Synthetic, verse'],
    ['a footnote marker between words', 'Synthetic[71]verse', 'Synthetic verse'],
    ['a Bengali footnote marker', 'নমুনা(১২) বাক্য', 'নমুনা বাক্য'],
    ['the high hamza that the Urdu font lacks', 'نمونہ\u0674', 'نمونہ\u0654'],
  ])('cleans %s', (_, text, expected) => {
    expect(cleanVerseText(text)).toBe(expected);
  });
});
