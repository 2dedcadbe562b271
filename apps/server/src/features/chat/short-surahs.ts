import type { QuranEvidence } from '@companion/contracts/evidence';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { formatQuranRef, parseQuranRef } from '@companion/scripture/source-ref';
import { getSurah } from '@companion/scripture/surahs';

/** From ad-Duha on, every surah but al-Alaq has at most 11 verses, all of them short. */
const FIRST_SHORT_SURAH = 93;
const MAX_VERSE_COUNT = 11;

function extendToShortSurah(evidence: QuranEvidence): QuranEvidence {
  const surahNumber = parseQuranRef(evidence.ref)?.surahNumber;
  if (!surahNumber || (surahNumber > 1 && surahNumber < FIRST_SHORT_SURAH)) return evidence;
  const lastVerse = getSurah(surahNumber).verseCount;
  if (lastVerse > MAX_VERSE_COUNT) return evidence;
  const ref = formatQuranRef({ surahNumber, firstVerse: 1, lastVerse });
  return getQuranEvidence(ref, evidence.language);
}

/** Replaces the parts of al-Fatiha or of a short surah with one candidate for all of it. */
export function mergeShortSurahs(quran: QuranEvidence[]): QuranEvidence[] {
  return quran
    .map(extendToShortSurah)
    .filter(({ ref }, index, list) => list.findIndex((other) => other.ref === ref) === index);
}
