import {
  readCanonicalHadithRef,
  readCollectionAndNumbers,
  readNumberAndCollection,
  readOtherCollection,
} from './references/read-hadith';
import {
  readNameAndVerses,
  readQuranAndVerses,
  readSurahAndVerses,
  readSurahEnding,
  readVersesAndSurah,
  readVerseTitle,
} from './references/read-quran';
import { readBibleVerse, readUnlabelledPair } from './references/read-verse-numbers';
import type { Reference } from './references/reference';
import { TokenReader } from './references/token-reader';

export type { Reference };

/** The grammar's rules in order of precedence. */
const RULES = [
  readVerseTitle,
  readBibleVerse,
  readCollectionAndNumbers,
  readCanonicalHadithRef,
  readOtherCollection,
  readNumberAndCollection,
  readSurahEnding,
  readSurahAndVerses,
  readQuranAndVerses,
  readVersesAndSurah,
  readNameAndVerses,
  readUnlabelledPair,
];

/** Advances by at least one token. */
function readReferences(reader: TokenReader): Reference[] {
  for (const rule of RULES) {
    const references = reader.tryRead(rule);
    if (references) return references;
  }
  reader.skipToken();
  return [];
}

/** A lone "verse 255" belongs to the last surah named before it, or else to the first after it. */
function assignLoneVerses(references: Reference[]): Reference[] {
  const surahNumbers = references.map((reference) =>
    'surahNumber' in reference ? reference.surahNumber : undefined,
  );
  let surahNumber = surahNumbers.find((number) => number !== undefined);
  return references.map((reference, index) => {
    surahNumber = surahNumbers[index] ?? surahNumber;
    return reference.kind === 'verses' ? { ...reference, surahNumber } : reference;
  });
}

/** Finds the surahs, verses and hadith that `text` names in any app language, in text order. */
export function findReferences(text: string): Reference[] {
  const reader = new TokenReader(text);
  const references: Reference[] = [];
  while (reader.peekToken()) references.push(...readReferences(reader));
  return assignLoneVerses(references);
}
