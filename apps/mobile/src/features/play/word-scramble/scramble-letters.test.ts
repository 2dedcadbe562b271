import { LANGUAGES } from '@companion/contracts/language';
import fc from 'fast-check';
import seedrandom from 'seedrandom';
import { scrambleLetters } from './scramble-letters';
import { splitLetters } from './split-letters';
import { listWords } from './word-lists';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 500 };
const texts = LANGUAGES.flatMap(listWords).map(({ text }) => text);
const randomSourceArbitrary = fc.integer().map((seed) => seedrandom(String(seed)));

it('returns the same letters in another order', () => {
  const property = fc.property(
    fc.constantFrom(...texts),
    randomSourceArbitrary,
    (text, randomSource) => {
      const scramble = scrambleLetters(splitLetters(text), randomSource);

      expect(scramble.join('')).not.toBe(text);
      expect(scramble.sort()).toEqual(splitLetters(text).sort());
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

it('scrambles every word when the shuffle keeps the original order', () => {
  const unscrambledTexts = texts.filter(
    (text) => scrambleLetters(splitLetters(text), () => 0).join('') === text,
  );

  expect(unscrambledTexts).toEqual([]);
});

it.each([
  ['an offensive word', 'OASIS', 'ASS'],
  ['a divine name', 'DOG', 'GOD'],
  ["a prophet's name with an accent", 'ÉON', 'NOÉ'],
])('never spells %s', (_, text, blockedText) => {
  const property = fc.property(randomSourceArbitrary, (randomSource) => {
    expect(scrambleLetters(splitLetters(text), randomSource).join('')).not.toContain(blockedText);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('throws when every order equals the answer', () => {
  expect(() => scrambleLetters(['A', 'A'], () => 0)).toThrow(RangeError);
});
