import { getArabicVerses } from '@companion/scripture/quran-text';
import { normalizeArabic } from '@companion/text/arabic-normalization';
import { createCalligraphyText, createVerseChoice, listPresetChoices } from './calligraphy-texts';

/** In letters and spaces. */
const MAX_STAR_LINE_LENGTH = 17;

function createText(choice) {
  return createCalligraphyText(choice, getArabicVerses(choice.surahNumber));
}

const PRESET_TEXTS = listPresetChoices().map(createText);

it.each(PRESET_TEXTS)(
  'sets $ref as whole consecutive words of the verse',
  ({ lines, surahNumber, verseNumber }) => {
    expect(` ${getArabicVerses(surahNumber)[verseNumber - 1]} `).toContain(` ${lines.join(' ')} `);
  },
);

it.each(PRESET_TEXTS.filter(({ frame }) => frame === 'star'))(
  'fits $ref in the star',
  ({ lines }) => {
    const lineLengths = lines.map((line) => normalizeArabic(line).length);

    expect(Math.max(...lineLengths)).toBeLessThanOrEqual(MAX_STAR_LINE_LENGTH);
  },
);

it.each([
  [55, 64, 1],
  [55, 13, 2],
  [2, 255, 7],
])('sets the whole of %i:%i on %i lines', (surahNumber, verseNumber, expectedLineCount) => {
  const { lines } = createText(createVerseChoice(surahNumber, verseNumber));

  expect(lines.join(' ')).toBe(getArabicVerses(surahNumber)[verseNumber - 1]);
  expect(lines).toHaveLength(expectedLineCount);
});

it('has no text for the longest verse', () => {
  expect(createText(createVerseChoice(2, 282))).toBeUndefined();
});

it('ends no line of Ayat al-Kursi with a negation', () => {
  const { lines } = createText(createVerseChoice(2, 255));

  expect(lines.map(normalizeArabic)).not.toContainEqual(expect.stringMatching(/ و?لا$/));
});
