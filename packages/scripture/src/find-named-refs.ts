import { findReferences, type Reference } from './find-references';
import { formatQuranRef, parseSourceRef } from './source-ref';
import { findSurah } from './surahs';

/** A surah that is named without a verse stands for its opening, or for all of a short surah. */
const SURAH_OPENING_VERSE_COUNT = 10;

/** From the most specific way to name a verse to the least, then hadith. */
const KIND_ORDER: Reference['kind'][] = ['titled', 'verses', 'surah', 'hadith'];

function formatClampedRef(surahNumber: number, firstVerse: number, lastVerse: number): string {
  const verseCount = findSurah(surahNumber)?.verseCount ?? 0;
  return formatQuranRef({ surahNumber, firstVerse, lastVerse: Math.min(lastVerse, verseCount) });
}

function formatRef(reference: Reference): string | undefined {
  if (reference.kind === 'unresolved') return undefined;
  if (reference.kind === 'hadith')
    return reference.collection && `${reference.collection}:${reference.number}`;
  if (reference.kind === 'surah')
    return formatClampedRef(reference.surahNumber, 1, SURAH_OPENING_VERSE_COUNT);
  const { surahNumber, firstVerse, lastVerse } = reference;
  return surahNumber ? formatClampedRef(surahNumber, firstVerse, lastVerse) : undefined;
}

/** Returns the valid refs for "2:255", "Ayat al-Kursi", "Surah Baqarah verse 255", "Bukhari 1". */
export function findNamedRefs(question: string): string[] {
  const refs = findReferences(question)
    .sort((first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind))
    .flatMap((reference) => formatRef(reference) ?? []);
  return [...new Set(refs)].filter((ref) => parseSourceRef(ref));
}
