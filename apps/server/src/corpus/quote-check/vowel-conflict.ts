import { normalizeArabic } from '@companion/text/arabic-normalization';

const LETTER_PATTERN = /\p{L}\p{M}*/gu;
/** Fatha, damma and kasra. The scripts write the other marks differently. */
const SHORT_VOWEL_PATTERN = /[\u064e-\u0650]/;
/** The scripts also differ in their long vowels and in the seats of hamza. */
const CONSONANT_PATTERN = /^[ب-ه]$/;

function listVowels(word: string): (string | undefined)[] {
  return (word.match(LETTER_PATTERN) ?? [])
    .filter((letter) => CONSONANT_PATTERN.test(normalizeArabic(letter)))
    .map((letter) => SHORT_VOWEL_PATTERN.exec(letter)?.[0]);
}

/** True when two spellings of the same letters give one consonant different short vowels. */
export function hasVowelConflict(firstWord: string, secondWord: string): boolean {
  const secondVowels = listVowels(secondWord);
  return listVowels(firstWord).some(
    (vowel, index) => vowel !== undefined && vowel !== (secondVowels[index] ?? vowel),
  );
}
