import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@companion/contracts/language';
import type { FootnotesByVerseNumber, VerseFootnotes } from '@companion/scripture/quran-commentary';
import {
  readCorpusFile,
  TRANSLATION_FILES,
  verseFileSchema,
} from '../../../apps/server/src/corpus/import/corpus-files';
import editions from './editions.json';
import { readDevelopmentVerses, type VersesBySurah } from './npm-sources';

export interface Translation {
  credit: string;
  isPublished: boolean;
  verses: VersesBySurah;
}

/** Verses are written "6:91". A missing verse has no entry, which shifts those after it. */
interface EditionDefects {
  missingVerses: string[];
  corruptVerses: string[];
  /** By verse, a typing error that is part of no word, so the rest of the verse is sound. */
  strayCharacters: Record<string, string>;
}

const VERSE_NUMBER_PREFIX = /^(?:\(\d+\)|\d+\.?)\s*/;
const FOOTNOTE_MARKER_BEFORE_WORD = /\[\d+\](?=\p{L})/gu;
const FOOTNOTE_MARKER = /\s?\[\d+\]/g;
/** The Bengali edition writes "(১)", at times with one parenthesis lost or a stray character inside. */
const BENGALI_FOOTNOTE_MARKER = /(?:\([ ‘]?)?[০-৯]+\)?/g;
const ARABIC_PRESENTATION_FORMS = /[\ufe70-\ufefc]/g;
const HIGH_HAMZA = '\u0674';
const HAMZA_ABOVE = '\u0654';

/** Re-encodes letters that the Urdu font lacks, and collapses spaces. No word changes. */
function normalizeEncoding(text: string): string {
  return text
    .replace(ARABIC_PRESENTATION_FORMS, (character) => character.normalize('NFKC'))
    .replaceAll(HIGH_HAMZA, HAMZA_ABOVE)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the edition's verse number and footnote markers. */
export function cleanVerseText(text: string): string {
  return normalizeEncoding(
    text
      .replace(VERSE_NUMBER_PREFIX, '')
      .replace(FOOTNOTE_MARKER_BEFORE_WORD, ' ')
      .replace(FOOTNOTE_MARKER, '')
      .replace(BENGALI_FOOTNOTE_MARKER, ''),
  );
}

/** Puts every verse at its own index, with an empty string for each missing or corrupt one. */
function removeDefects(surahs: VersesBySurah, defects: EditionDefects): VersesBySurah {
  return surahs.map((entries, surahIndex) => {
    const verses: string[] = [];
    const getNextVerseKey = (): string => `${surahIndex + 1}:${verses.length + 1}`;
    for (const entry of entries) {
      if (defects.missingVerses.includes(getNextVerseKey())) verses.push('');
      const strayCharacter = defects.strayCharacters[getNextVerseKey()];
      const text = strayCharacter ? entry.replace(strayCharacter, ' ') : entry;
      verses.push(defects.corruptVerses.includes(getNextVerseKey()) ? '' : text);
    }
    return verses;
  });
}

/** Has no surahs when `corpusDirectory` lacks the edition. */
function readPublishedVerses(language: Language, corpusDirectory: string): VerseFootnotes[][] {
  const file = TRANSLATION_FILES[language];
  if (!existsSync(path.join(corpusDirectory, file))) return [];
  const surahs = readCorpusFile(corpusDirectory, file, verseFileSchema);
  const texts = surahs.map((verses) => verses.map(({ text }) => text));
  return removeDefects(texts, editions[language].published).map((verses, surahIndex) =>
    verses.map((markedText, verseIndex) => ({
      markedText,
      footnotes: surahs[surahIndex]?.[verseIndex]?.footnotes ?? '',
    })),
  );
}

export function readDevelopmentTranslation(language: Language): Translation {
  const { development } = editions[language];
  const surahs = removeDefects(readDevelopmentVerses(development.moduleName), development);
  const verses = surahs.map((texts) => texts.map(cleanVerseText));
  return { credit: development.credit, isPublished: false, verses };
}

/** Uses the published edition when `corpusDirectory` has it, and otherwise the npm edition. */
export function readTranslation(language: Language, corpusDirectory: string): Translation {
  const surahs = readPublishedVerses(language, corpusDirectory);
  if (surahs.length === 0) return readDevelopmentTranslation(language);
  const verses = surahs.map((entries) =>
    entries.map(({ markedText }) => cleanVerseText(markedText)),
  );
  return { credit: editions[language].published.credit, isPublished: true, verses };
}

/** One entry for each surah of the published edition. The npm editions have no footnotes. */
export function readFootnotes(
  language: Language,
  corpusDirectory: string,
): FootnotesByVerseNumber[] {
  return readPublishedVerses(language, corpusDirectory).map((verses) => {
    const footnotesByVerseNumber: FootnotesByVerseNumber = {};
    verses.forEach(({ markedText, footnotes }, verseIndex) => {
      if (markedText === '' || footnotes.trim() === '') return;
      footnotesByVerseNumber[verseIndex + 1] = {
        markedText: normalizeEncoding(markedText.replace(VERSE_NUMBER_PREFIX, '')),
        footnotes: footnotes.split('\n').map(normalizeEncoding).filter(Boolean).join('\n'),
      };
    });
    return footnotesByVerseNumber;
  });
}
