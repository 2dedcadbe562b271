import { listSurahNames } from '@companion/scripture/surah-names';
import { SURAHS, type Surah } from '@companion/scripture/surahs';
import { toAsciiDigits } from './ascii-digits';
import { createSearchKeys, normalizeSurahName, type SearchKeys } from './surah-search-keys';

const REFERENCE_PATTERN = /(\d+)(?:\s*:\s*(\d+))?/;

/** A single consonant starts too many names. */
const MIN_SKELETON_PREFIX_LENGTH = 2;

interface IndexedName extends SearchKeys {
  surah: Surah;
}

let indexedNames: IndexedName[] | undefined;

function listIndexedNames(): IndexedName[] {
  indexedNames ??= SURAHS.flatMap((surah) =>
    listSurahNames(surah).map((name) => ({ surah, ...createSearchKeys(name) })),
  );
  return indexedNames;
}

/** Builds the search keys ahead of the first search. */
export function preloadSurahNames(): void {
  listIndexedNames();
}

function findSurahs(isMatch: (name: SearchKeys) => boolean): Surah[] {
  return listIndexedNames()
    .filter(isMatch)
    .map(({ surah }) => surah);
}

function searchSpellings(keys: string[]): Surah[] {
  return [
    ...keys.flatMap((key) => findSurahs(({ spellings }) => spellings.includes(key))),
    ...keys.flatMap((key) =>
      findSurahs(({ spellings }) => spellings.some((spelling) => spelling.includes(key))),
    ),
  ];
}

function searchSkeletons(key: string): Surah[] {
  if (key === '') return [];
  const exactMatches = findSurahs(({ skeleton }) => skeleton === key);
  if (key.length < MIN_SKELETON_PREFIX_LENGTH) return exactMatches;
  return [...exactMatches, ...findSurahs(({ skeleton }) => skeleton.startsWith(key))];
}

/** Reads "18", "surah 18" or "2:255". Returns undefined when `query` has no number. */
export function parseReference(
  query: string,
): { surahNumber: number; verseNumber: number | undefined } | undefined {
  const [, surahDigits, verseDigits] = REFERENCE_PATTERN.exec(toAsciiDigits(query)) ?? [];
  if (surahDigits === undefined) return undefined;
  return {
    surahNumber: Number(surahDigits),
    verseNumber: verseDigits === undefined ? undefined : Number(verseDigits),
  };
}

/**
 * Matches the start of a surah's number or any part of one of its names, exact names first. When
 * no spelling matches, it compares consonants only.
 */
export function searchSurahs(query: string): readonly Surah[] {
  if (normalizeSurahName(query) === '') return SURAHS;

  const reference = parseReference(query);
  if (reference) {
    return SURAHS.filter(({ number }) =>
      reference.verseNumber === undefined
        ? String(number).startsWith(String(reference.surahNumber))
        : number === reference.surahNumber,
    );
  }

  const { spellings, skeleton } = createSearchKeys(query);
  const matches = searchSpellings(spellings);
  return [...new Set(matches.length > 0 ? matches : searchSkeletons(skeleton))];
}
