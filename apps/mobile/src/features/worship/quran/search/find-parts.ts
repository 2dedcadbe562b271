import type { Pagination } from '@companion/scripture/quran-structure';
import { isNumber, splitWords } from '@companion/text/split-words';

export interface QuranPart {
  unit: 'juz' | 'page';
  number: number;
  /** The part's first verse. */
  verseId: number;
}

const UNIT_WORDS = {
  juz: splitWords('juz juzz juzuk jus juska para parah sipara جزء پارہ سپارہ পারা'),
  page: splitWords('page p pg halaman muka surat bog bogga safha صفحہ পৃষ্ঠা'),
};

/** Reads "juz 30" and "page 293". A number alone names both the juz and the page, where they exist. */
export function findParts(query: string, { juzStarts, pageStarts }: Pagination): QuranPart[] {
  const words = splitWords(query);
  const numbers = words.filter(isNumber);
  if (numbers.length !== 1) return [];
  const number = Number(numbers[0]);
  return (['juz', 'page'] as const).flatMap((unit) => {
    const verseId = (unit === 'juz' ? juzStarts : pageStarts)[number - 1];
    const isNamed = words.every((word) => isNumber(word) || UNIT_WORDS[unit].includes(word));
    return isNamed && verseId !== undefined ? { unit, number, verseId } : [];
  });
}
