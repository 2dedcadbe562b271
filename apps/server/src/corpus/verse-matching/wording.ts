import { splitArabicWords, type ArabicWord } from '@companion/text/arabic-words';
import type { Verse } from './quran-index';

/**
 * The returned function is true when `words` are consecutive whole words of its verses. Each word
 * may use the spelling of either script, and spaces are ignored because the scripts join words
 * differently.
 */
export function createWordingTest(words: ArabicWord[]): (verses: Verse[]) => boolean {
  const letters = words.map((word) => word.letters).join('');
  // Verses that share a phrase share most of their other words too.
  const wordsByToken = new Map<string, ArabicWord[]>();
  const splitVerse = (text: string): ArabicWord[] =>
    text.split(' ').flatMap((token) => {
      const tokenWords = wordsByToken.get(token) ?? splitArabicWords(token);
      wordsByToken.set(token, tokenWords);
      return tokenWords;
    });
  return (verses) => containsLetters(verses, letters, splitVerse);
}

function containsLetters(
  verses: Verse[],
  letters: string,
  splitVerse: (text: string) => ArabicWord[],
): boolean {
  const imlaiWords = verses.flatMap((verse) => splitVerse(verse.imlaiText));
  const uthmaniWords = verses.flatMap((verse) => splitVerse(verse.uthmaniText));
  const typedWords = verses.flatMap((verse) => splitVerse(verse.typedText));
  const spellingsByScript = [
    listSpellings(imlaiWords, uthmaniWords),
    listSpellings(uthmaniWords, imlaiWords),
    listSpellings(typedWords, uthmaniWords),
  ];
  return spellingsByScript.some((spellings) =>
    // A quotation commonly omits the conjunction that is attached to its first word.
    ['', 'و', 'ف'].some((conjunction) =>
      spellings.some((_, wordIndex) => isSpelledFrom(conjunction + letters, spellings, wordIndex)),
    ),
  );
}

/** Lists the accepted spellings of each of `words`, given the same passage in the other script. */
function listSpellings(words: ArabicWord[], otherScriptWords: ArabicWord[]): string[][] {
  const ownSpellings = new Set(words.map(({ letters }) => letters));
  const otherSpellingBySkeleton = new Map(
    otherScriptWords
      .filter(({ letters }) => !ownSpellings.has(letters))
      .map(({ skeleton, letters }) => [skeleton, letters]),
  );
  return words.map(({ letters, skeleton }) => {
    const otherSpelling = otherSpellingBySkeleton.get(skeleton);
    return otherSpelling === undefined ? [letters] : [letters, otherSpelling];
  });
}

function isSpelledFrom(letters: string, spellings: string[][], firstWordIndex: number): boolean {
  let offsets = [0];
  for (let wordIndex = firstWordIndex; offsets.length > 0; wordIndex += 1) {
    if (offsets.includes(letters.length)) return true;
    const wordSpellings = spellings[wordIndex] ?? [];
    offsets = offsets.flatMap((offset) =>
      wordSpellings
        .filter((spelling) => letters.startsWith(spelling, offset))
        .map((spelling) => offset + spelling.length),
    );
  }
  return false;
}
