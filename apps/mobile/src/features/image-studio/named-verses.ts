import { findReferences, type Reference } from '@companion/scripture/find-references';
import type { VerseRange } from '@companion/scripture/source-ref';
import { findSurah } from '@companion/scripture/surahs';
import { createVerseChoice, resolveChoice, type CalligraphyChoice } from './calligraphy-texts';

function toVerseRanges(reference: Reference): VerseRange[] {
  if (!('surahNumber' in reference) || reference.surahNumber === undefined) return [];
  const { surahNumber } = reference;
  if (reference.kind === 'surah') return [{ surahNumber, firstVerse: 1, lastVerse: Infinity }];
  return [{ ...reference, surahNumber }];
}

function findNamedRange(prompt: string): VerseRange | undefined {
  return findReferences(prompt).flatMap(toVerseRanges)[0];
}

/** The one existing verse that a prompt such as "Ayat al-Kursi in gold" names. */
export function findNamedChoice(prompt: string): CalligraphyChoice | undefined {
  const range = findNamedRange(prompt);
  if (!range || range.firstVerse !== range.lastVerse) return undefined;
  const verseCount = findSurah(range.surahNumber)?.verseCount ?? 0;
  if (range.firstVerse < 1 || range.firstVerse > verseCount) return undefined;
  return resolveChoice(createVerseChoice(range.surahNumber, range.firstVerse).ref);
}

/** True when `prompt` asks for Qur'an text that the image of `choice` would not show. */
export function isOtherTextNamed(
  prompt: string,
  { surahNumber, verseNumber }: CalligraphyChoice,
): boolean {
  const range = findNamedRange(prompt);
  if (!range) return false;
  return (
    range.surahNumber !== surahNumber ||
    range.firstVerse !== verseNumber ||
    range.lastVerse !== verseNumber
  );
}
