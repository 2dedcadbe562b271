import { getQuranEvidence } from '@companion/scripture/quran-text';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { getConsonantSkeleton } from '@companion/text/arabic-normalization';
import { WORDS } from '../../../apps/mobile/src/features/play/letters/lessons';
import { NAMES_OF_ALLAH } from '../../../apps/mobile/src/features/play/memory-match/names-of-allah';
import type { ContentCheck } from '../content-check';

interface CitedWord {
  arabic: string;
  ref?: string;
}

/** The small meem that Uthmani script adds to a tanwin according to the next word. */
const TANWIN_SIGN_PATTERN = /\u06e2|\u06ed/g;

function normalizeVowelledWord(word: string): string {
  return word.replace(TANWIN_SIGN_PATTERN, '').normalize('NFC');
}

function verifyWord(
  { arabic, ref = '' }: CitedWord,
  normalizeWord: (word: string) => string,
): string[] {
  if (!parseQuranRef(ref)) return [`${arabic}: ref must cite the Qur'an, received "${ref}"`];

  const verseWords = getQuranEvidence(ref, 'en').arabicText.split(' ').map(normalizeWord);
  return verseWords.includes(normalizeWord(arabic)) ? [] : [`${ref} does not contain ${arabic}`];
}

/** A word to read must match in every vowel. A name has no case ending and the ordinary spelling. */
export const verifyContent: ContentCheck = () => ({
  counts: { words: WORDS.length, 'names of Allah': NAMES_OF_ALLAH.length },
  failures: [
    ...WORDS.flatMap((word) => verifyWord(word, normalizeVowelledWord)),
    ...NAMES_OF_ALLAH.flatMap((name) => verifyWord(name, getConsonantSkeleton)),
  ],
});
