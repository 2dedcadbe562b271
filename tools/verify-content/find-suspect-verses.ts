import { splitWords } from '@companion/text/split-words';
import { INSERTION_PATTERN } from '../../apps/server/src/corpus/quotations/normalize-wording';

/** Limits on a verse's length over the length that the other editions predict. */
const LENGTH_RATIO = { min: 0.63, max: 1.8 };
/** Added to both lengths, because the ratio of two very short verses is noise. */
const LENGTH_SMOOTHING = 30;
/** Jaccard similarities of word sets. */
const MIN_DUPLICATE_SIMILARITY = 0.8;
const MAX_UNRELATED_SIMILARITY = 0.3;
/** Shorter verses often share a translation without sharing a word. */
const MIN_DUPLICATE_WORD_COUNT = 8;
const KEY_WORD_COUNT = 4;

const STRAY_CHARACTER_PATTERN = /[<>_&#@\ufffd]|\p{L}\d|[\u0621-\u06d3\p{sc=Bengali}]\P{L}*[a-z]/u;

export interface SuspectVerse {
  verseId: number;
  reason: 'duplicate' | 'short' | 'long' | 'stray character';
}

function computeSimilarity(firstText = '', secondText = ''): number {
  const first = new Set(splitWords(firstText));
  const second = new Set(splitWords(secondText));
  const unionSize = new Set([...first, ...second]).size;
  return (first.size + second.size - unionSize) / unionSize;
}

/** Both verses of each pair whose translations are nearly equal while their Arabic is not. */
function findDuplicates(verses: string[], arabicVerses: string[]): SuspectVerse[] {
  const indexesByKey = new Map<string, number[]>();
  const duplicateIndexes = new Set<number>();
  verses.forEach((text, index) => {
    const words = splitWords(text);
    if (words.length < MIN_DUPLICATE_WORD_COUNT) return;
    for (const keyWords of [words.slice(0, KEY_WORD_COUNT), words.slice(-KEY_WORD_COUNT)]) {
      const otherIndexes = indexesByKey.get(keyWords.join()) ?? [];
      for (const other of otherIndexes) {
        const isDuplicate =
          computeSimilarity(text, verses[other]) >= MIN_DUPLICATE_SIMILARITY &&
          computeSimilarity(arabicVerses[index], arabicVerses[other]) < MAX_UNRELATED_SIMILARITY;
        if (isDuplicate) duplicateIndexes.add(other).add(index);
      }
      indexesByKey.set(keyWords.join(), [...otherIndexes, index]);
    }
  });
  return [...duplicateIndexes].map((index) => ({ verseId: index + 1, reason: 'duplicate' }));
}

function findImplausibleLengths(verses: string[], otherEditions: string[][]): SuspectVerse[] {
  const totalLength = verses.join('').length;
  const predictions = otherEditions.map((edition) => {
    const scale = totalLength / edition.join('').length;
    return edition.map(({ length }) => length * scale);
  });
  return verses.flatMap((text, index): SuspectVerse[] => {
    const lengths = predictions
      .map((edition) => edition[index] ?? 0)
      .sort((left, right) => left - right);
    const medianLength = lengths[Math.floor(lengths.length / 2)] ?? 0;
    const computeRatio = ({ length }: string): number =>
      (length + LENGTH_SMOOTHING) / (medianLength + LENGTH_SMOOTHING);
    const verseId = index + 1;
    if (text !== '' && computeRatio(text) < LENGTH_RATIO.min) return [{ verseId, reason: 'short' }];
    const isLong = computeRatio(text.replace(INSERTION_PATTERN, '')) > LENGTH_RATIO.max;
    return isLong ? [{ verseId, reason: 'long' }] : [];
  });
}

/** Every array holds the same verses in order. An empty verse is already withheld, so it is not suspect. */
export function findSuspectVerses(
  verses: string[],
  arabicVerses: string[],
  otherTranslations: string[][],
): SuspectVerse[] {
  return [
    ...findDuplicates(verses, arabicVerses),
    ...findImplausibleLengths(verses, [arabicVerses, ...otherTranslations]),
    ...verses.flatMap((text, index): SuspectVerse[] =>
      STRAY_CHARACTER_PATTERN.test(text) ? [{ verseId: index + 1, reason: 'stray character' }] : [],
    ),
  ];
}
