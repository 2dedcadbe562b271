import { getSupplication } from '@companion/knowledge-base/supplications/bundled-supplications';
import { describe, expect, it } from 'vitest';
import type { HadithRow } from '../../apps/server/src/corpus/import/read-hadith';
import { isCountStated, listUnmatchedPassages } from './verify-supplication';

function createHadithByRef(ref: string, arabicText: string) {
  return new Map([[ref, { ref, arabicText } as HadithRow]]);
}

describe('listUnmatchedPassages', () => {
  it.each([
    ['the corpus’s spelling and punctuation', 'قَالَ "لاَ إِلَهَ، إِلاَّ اللَّهُ"', 0],
    ['a different vowel', 'لَا إِلَهُ إِلَّا اللَّهُ', 1],
    ['a missing word', 'لَا إِلَّا اللَّهُ', 1],
    ['a longer first word', 'وَلَا إِلَهَ إِلَّا اللَّهُ', 1],
  ])('compares with a hadith that has %s', (_difference, arabicText, expectedCount) => {
    const hadithByRef = createHadithByRef('tirmidhi:3383', arabicText);

    const passages = listUnmatchedPassages(
      getSupplication('best-remembrance'),
      hadithByRef,
      new Map(),
    );

    expect(passages).toHaveLength(expectedCount);
  });

  it('reports a manual’s wording that the cited page lacks', () => {
    const passages = listUnmatchedPassages(getSupplication('qunut-maliki'), new Map(), new Map());

    expect(passages).toHaveLength(1);
  });
});

describe('isCountStated', () => {
  it.each([
    [33, true],
    [3, false],
    [10, false],
  ])('for a count of %i and a hadith that says 33, returns %s', (count, expected) => {
    const hadithByRef = createHadithByRef('muslim:1', 'ثَلاَثًا وَثَلاَثِينَ');

    expect(isCountStated(count, ['muslim:1'], hadithByRef)).toBe(expected);
  });
});
