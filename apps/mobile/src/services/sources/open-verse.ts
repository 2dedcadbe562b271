import type { VerseRange } from '@companion/scripture/source-ref';
import { router } from 'expo-router';

export function openVerse({ surahNumber, firstVerse }: VerseRange): void {
  router.push(`/quran/${surahNumber}?verse=${firstVerse}`);
}
