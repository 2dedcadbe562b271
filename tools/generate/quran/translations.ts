import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@companion/contracts/language';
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
}

const VERSE_NUMBER_PREFIX = /^(?:\(\d+\)|\d+\.?)\s*/;
const FOOTNOTE_MARKER_BEFORE_WORD = /\[\d+\](?=\p{L})/gu;
const FOOTNOTE_MARKER = /\s?\[\d+\]/g;
/** The Bengali edition writes "(১)", at times with one parenthesis lost or a stray character inside. */
const BENGALI_FOOTNOTE_MARKER = /(?:\([ ‘]?)?[০-৯]+\)?/g;
const ARABIC_PRESENTATION_FORMS = /[\ufe70-\ufefc]/g;
const HIGH_HAMZA = '\u0674';
const HAMZA_ABOVE = '\u0654';

/** Removes the edition's numbering and re-encodes letters that the Urdu font lacks. No word changes. */
export function cleanVerseText(text: string): string {
  return text
    .replace(VERSE_NUMBER_PREFIX, '')
    .replace(FOOTNOTE_MARKER_BEFORE_WORD, ' ')
    .replace(FOOTNOTE_MARKER, '')
    .replace(BENGALI_FOOTNOTE_MARKER, '')
    .replace(ARABIC_PRESENTATION_FORMS, (character) => character.normalize('NFKC'))
    .replaceAll(HIGH_HAMZA, HAMZA_ABOVE)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Puts every verse at its own index, with an empty string for each defective one. */
function removeDefects(surahs: VersesBySurah, defects: EditionDefects): VersesBySurah {
  return surahs.map((entries, surahIndex) => {
    const verses: string[] = [];
    const getNextVerseKey = (): string => `${surahIndex + 1}:${verses.length + 1}`;
    for (const text of entries) {
      if (defects.missingVerses.includes(getNextVerseKey())) verses.push('');
      verses.push(defects.corruptVerses.includes(getNextVerseKey()) ? '' : text);
    }
    return verses;
  });
}

/** Uses the published edition when `corpusDirectory` has it, and otherwise the npm edition. */
export function readTranslation(language: Language, corpusDirectory: string): Translation {
  const { publishedCredit, development } = editions[language];
  const publishedFile = TRANSLATION_FILES[language];
  const isPublished = existsSync(path.join(corpusDirectory, publishedFile));
  const surahs = isPublished
    ? readCorpusFile(corpusDirectory, publishedFile, verseFileSchema).map((verses) =>
        verses.map(({ text }) => text),
      )
    : removeDefects(readDevelopmentVerses(development.moduleName), development);
  return {
    credit: isPublished ? publishedCredit : development.credit,
    isPublished,
    verses: surahs.map((verses) => verses.map(cleanVerseText)),
  };
}
