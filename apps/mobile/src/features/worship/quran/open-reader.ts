import { getVerseKey } from '@companion/scripture/verse-ids';
import { router } from 'expo-router';

/** Reading on from `verseId` moves the saved position. */
export function startReading(verseId: number): void {
  const { surahNumber, verseNumber } = getVerseKey(verseId);
  router.push(`/quran/${surahNumber}?from=${verseNumber}`);
}

/** Shows `verseId` with its translation, and moves no saved position. */
export function lookUpVerse(verseId: number): void {
  const { surahNumber, verseNumber } = getVerseKey(verseId);
  router.push(`/quran/${surahNumber}?verse=${verseNumber}`);
}
