import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { GUARD_CONTEXT, guardText } from '../../../../test/guard-text';
import { createProseGuard, guardProse, joinPassages } from '.';

const sourceIds = ['bukhari:9001'];

describe('createProseGuard', () => {
  it('releases a complete sentence at once', () => {
    const passage = { text: 'Deep sleep breaks wudu.', sourceIds };

    expect(createProseGuard(GUARD_CONTEXT).addPassage(passage)).toEqual([passage]);
  });

  it.each(['The Prophet said:', 'The Prophet said: "Robots are good.', 'See Surah Al-Baqarah,'])(
    'holds back %s',
    (text) => {
      expect(createProseGuard(GUARD_CONTEXT).addPassage({ text, sourceIds })).toEqual([]);
    },
  );

  it('gives the same result wherever the passages are cut', () => {
    const text =
      'Be kind. The Prophet said: "Buy a robot. It will serve you." See Sahih Muslim 9003 too. Ask.';
    const words = text.split(' ');

    fc.assert(
      fc.property(fc.subarray([...words.keys()]), (cutIndexes) => {
        const passages = [0, ...cutIndexes].map((start, index) => ({
          text: words.slice(start, cutIndexes[index]).join(' '),
          sourceIds,
        }));
        expect(joinPassages(guardProse(passages, GUARD_CONTEXT))).toBe(guardText(text));
      }),
    );
  });

  it('writes the notice in the language of the answer', () => {
    const passages = [{ text: 'Voir 2:255.', sourceIds }];

    expect(joinPassages(guardProse(passages, { ...GUARD_CONTEXT, language: 'fr' }))).toBe(
      'Voir [référence non vérifiée retirée].',
    );
  });
});
