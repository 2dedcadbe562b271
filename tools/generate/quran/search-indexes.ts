import { LANGUAGES } from '@companion/contracts/language';
import { getImlaiVerses } from '@companion/scripture/quran-imlai-text';
import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { foldSearchWord, type SearchIndex } from '@companion/scripture/search-verses';
import { SURAHS } from '@companion/scripture/surahs';
import { splitVerseWords } from '@companion/scripture/verse-words';
import { getConsonantSkeleton } from '@companion/text/arabic-normalization';

/** One entry for each Uthmani word, which can join words that modern spelling separates. */
function alignModernSpelling(uthmaniWords: string[], imlaiText: string): string[] {
  const remainingWords = imlaiText
    .split(' ')
    .map(foldSearchWord)
    .filter(Boolean)
    // The one pair that only modern spelling joins.
    .flatMap((word) => (word === 'بعدما' ? ['بعد', 'ما'] : word));
  const alignedWords = uthmaniWords.map((uthmaniWord, index) => {
    const skeletonLength = getConsonantSkeleton(uthmaniWord).length;
    const hasSurplus = (): boolean => remainingWords.length >= uthmaniWords.length - index;
    let word = remainingWords.shift() ?? '';
    while (hasSurplus() && getConsonantSkeleton(word).length < skeletonLength)
      word += remainingWords.shift();
    return word;
  });
  if (remainingWords.length > 0 || alignedWords.includes(''))
    throw new Error(`imlaiText does not align with its Uthmani words: ${imlaiText}`);
  return alignedWords;
}

export function createSearchIndexes(): Record<string, SearchIndex> {
  const uthmaniVerses = SURAHS.flatMap(({ number }) => getArabicVerses(number)).map(
    splitVerseWords,
  );
  const imlaiVerses = SURAHS.flatMap(({ number }) => getImlaiVerses(number));
  const indexes: Record<string, SearchIndex> = {
    arabic: uthmaniVerses.map((words, index) =>
      alignModernSpelling(words, imlaiVerses[index] ?? '').join(' '),
    ),
    skeletons: uthmaniVerses.map((words) => words.map(getConsonantSkeleton).join(' ')),
  };
  for (const language of LANGUAGES) {
    const verses = SURAHS.flatMap(({ number }) => getTranslatedVerses(number, language));
    indexes[language] = verses.map((text) => text.split(' ').map(foldSearchWord).join(' '));
  }
  return indexes;
}
