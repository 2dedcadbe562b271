import { LANGUAGES } from '@companion/contracts/language';
import { containsSacredName } from './scramble-letters';
import { splitLetters } from './split-letters';
import { LEVELS, listWords } from './word-lists';

const SCRIPT_PATTERNS = { ur: /^\p{Script=Arabic}+$/u, bn: /^\p{Script=Bengali}+$/u };
const UPPER_CASE_PATTERN = /^\p{Lu}+$/u;

describe.each(LANGUAGES)('the %s word list', (language) => {
  const words = listWords(language);

  it.each(LEVELS)('has at least 20 words at level %i', (level) => {
    expect(words.filter((word) => word.level === level).length).toBeGreaterThanOrEqual(20);
  });

  it.each(['text', 'clue'])('has a unique %s for each word', (field) => {
    expect(new Set(words.map((word) => word[field])).size).toBe(words.length);
  });

  it('uses the script of its language', () => {
    const pattern = SCRIPT_PATTERNS[language] ?? UPPER_CASE_PATTERN;

    expect(words.filter(({ text }) => !pattern.test(text))).toEqual([]);
  });

  it('has words of 3 to 9 letters, which fit one row of a small screen', () => {
    const letterCounts = words.map(({ text }) => splitLetters(text).length);

    expect(letterCounts.filter((count) => count < 3 || count > 9)).toEqual([]);
  });

  it('has no word that contains a sacred name', () => {
    expect(words.filter(({ text }) => containsSacredName(text))).toEqual([]);
  });

  it('has no clue that contains its word', () => {
    expect(words.filter(({ text, clue }) => clue.toUpperCase().includes(text))).toEqual([]);
  });
});
