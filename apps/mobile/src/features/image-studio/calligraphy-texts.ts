import { localizedTextSchema, type Language } from '@companion/contracts/language';
import { formatQuranRef, parseQuranRef } from '@companion/scripture/source-ref';
import { getSurahName } from '@companion/scripture/surah-names';
import { getSurah } from '@companion/scripture/surahs';
import { splitVerseWords } from '@companion/scripture/verse-words';
import { z } from 'zod';
import { layOutWords, STAR_LAYOUT, type CalligraphyLayout } from './calligraphy-layout';
import presets from './content/calligraphy-texts.json';

const presetSchema = z.strictObject({
  ref: z.string(),
  /** Inclusive and counted from 1. A pause mark counts as a word. */
  excerpt: z
    .strictObject({ firstWord: z.int().positive(), lastWord: z.int().positive() })
    .optional(),
  /** Omitted for a text that is too long for the star. */
  firstLineWordCount: z.int().positive().optional(),
  /** Our name for the text, not a translation of it. */
  title: localizedTextSchema,
});

/** One verse, or the part of it that `preset` selects. */
export interface CalligraphyChoice {
  ref: string;
  surahNumber: number;
  verseNumber: number;
  preset?: z.infer<typeof presetSchema>;
}

export type CalligraphyText = CalligraphyChoice & CalligraphyLayout;

export function createVerseChoice(surahNumber: number, verseNumber: number): CalligraphyChoice {
  const ref = formatQuranRef({ surahNumber, firstVerse: verseNumber, lastVerse: verseNumber });
  return { ref, surahNumber, verseNumber };
}

function parseVerseChoice(ref: string): CalligraphyChoice {
  const range = parseQuranRef(ref);
  if (!range) throw new RangeError(`ref must name a verse, received ${ref}`);
  return createVerseChoice(range.surahNumber, range.firstVerse);
}

function createPresetChoice(entry: unknown): CalligraphyChoice {
  const preset = presetSchema.parse(entry);
  return { ...parseVerseChoice(preset.ref), preset };
}

export function listPresetChoices(): CalligraphyChoice[] {
  return presets.map(createPresetChoice);
}

export function getDefaultChoice(): CalligraphyChoice {
  return createPresetChoice(presets[0]);
}

/** The preset of `ref` if it has one, and otherwise its whole verse. */
export function resolveChoice(ref: string): CalligraphyChoice {
  const preset = presets.find((entry) => entry.ref === ref);
  return preset ? createPresetChoice(preset) : parseVerseChoice(ref);
}

/** A preset's title, or the name of the verse's surah. */
export function getChoiceTitle(
  { preset, surahNumber }: CalligraphyChoice,
  language: Language,
): string {
  return preset?.title[language] ?? getSurahName(getSurah(surahNumber), language);
}

/** `surahVerses` is the Arabic text of the choice's surah. Returns undefined when it is too long. */
export function createCalligraphyText(
  choice: CalligraphyChoice,
  surahVerses: string[],
): CalligraphyText | undefined {
  const verse = surahVerses[choice.verseNumber - 1];
  if (!verse) throw new RangeError(`surahVerses must include ${choice.ref}`);
  const { excerpt, firstLineWordCount } = choice.preset ?? {};
  if (!firstLineWordCount) {
    const layout = layOutWords(splitVerseWords(verse));
    return layout && { ...choice, ...layout };
  }
  const words = verse.split(' ').slice((excerpt?.firstWord ?? 1) - 1, excerpt?.lastWord);
  const lines = [words.slice(0, firstLineWordCount), words.slice(firstLineWordCount)]
    .map((lineWords) => lineWords.join(' '))
    .filter((line) => line !== '');
  return { ...choice, ...STAR_LAYOUT, lines };
}
