import { readFileSync } from 'node:fs';
import { getArabicVerses, getTranslatedVerses } from '@companion/scripture/quran-text';
import { globSync } from 'tinyglobby';
import { expect, it } from 'vitest';
import { getFontStyle, getOverhangStyle } from '../../apps/mobile/src/ui/theme/typography';
import { resolveRepositoryPath } from '../repository-paths';
import { createInkMeter } from './measure-ink';

const SURAH_NUMBERS = Array.from({ length: 114 }, (_, index) => index + 1);
const ARABIC_SCRIPT_WORD_PATTERN = /[\u0600-\u08ff\ufb50-\ufefc]+/g;

function readFiles(pattern, directory = '') {
  const options = {
    cwd: resolveRepositoryPath(directory),
    ignore: '**/node_modules/**',
    absolute: true,
  };
  return globSync(pattern, options).map((filePath) => readFileSync(filePath));
}

/** Words are shaped separately, because wrapping can put any word at an edge of its box. */
function listClippedWords(texts, fontOptions) {
  const font = { variant: 'body', ...fontOptions };
  const { fontFamily, fontSize, lineHeight } = getFontStyle(font);
  const { paddingTop, paddingBottom, paddingHorizontal } = getOverhangStyle(font, 1);
  const [fontData] = readFiles(`*/*/${fontFamily}.ttf`, 'node_modules/@expo-google-fonts');
  const measureInk = createInkMeter(fontData);

  return [...new Set(texts.join(' ').match(ARABIC_SCRIPT_WORD_PATTERN))].filter((word) => {
    const { top, bottom, side } = measureInk(word);
    return (
      top * fontSize > lineHeight / 2 + paddingTop ||
      bottom * fontSize > lineHeight / 2 + paddingBottom ||
      side * fontSize > paddingHorizontal
    );
  });
}

it('holds every verse inside its box', () => {
  const verses = SURAH_NUMBERS.flatMap((surahNumber) => getArabicVerses(surahNumber));

  expect(listClippedWords(verses, { language: 'ar' })).toEqual([]);
});

it('holds the Urdu translation of every verse inside its box', () => {
  const verses = SURAH_NUMBERS.flatMap((surahNumber) => getTranslatedVerses(surahNumber, 'ur'));

  expect(listClippedWords(verses, { language: 'ur' })).toEqual([]);
});

it.each(['regular', 'bold'])('holds every Urdu string inside its box in %s type', (weight) => {
  const texts = readFiles([
    'apps/mobile/src/**/{locales/ur.json,content/*.json}',
    'packages/{knowledge-base,scripture,stories}/content/**/*.json',
  ]);

  expect(texts.length).toBeGreaterThan(100);
  expect(listClippedWords(texts, { language: 'ur', weight })).toEqual([]);
});

it('detects a word that is taller than its box', () => {
  const tallWord = 'کچچچچچچچچ';

  expect(listClippedWords([tallWord], { language: 'ur' })).toEqual([tallWord]);
});
