import { languageSchema } from '@companion/contracts/language';
import { MUSHAF_SCRIPTS, type MushafScript } from '@companion/scripture/mushaf-format';
import { SURAH_COUNT } from '@companion/scripture/surahs';
import { z } from 'zod';
import { defineSetting } from '../../../services/preferences';

export const TEXT_SIZE_PERCENT = { min: 80, max: 180, step: 20 };

export const textSizeSetting = defineSetting(
  'readerTextSizePercent',
  z.int().min(TEXT_SIZE_PERCENT.min).max(TEXT_SIZE_PERCENT.max),
  100,
);

export const readingPositionSetting = defineSetting(
  'readingPosition',
  z
    .object({ surahNumber: z.int().min(1).max(SURAH_COUNT), verseNumber: z.int().min(1) })
    .nullable(),
  null,
);

export const READER_VIEWS = ['mushaf', 'translation', 'arabic'] as const;
export type ReaderView = (typeof READER_VIEWS)[number];

export const readerViewSetting = defineSetting('readerView', z.enum(READER_VIEWS), 'mushaf');

/** Null follows the interface language. */
export const mushafScriptSetting = defineSetting(
  'mushafScript',
  z.enum(MUSHAF_SCRIPTS).nullable(),
  null,
);

export function getDefaultScript(language: string): MushafScript {
  return language === 'ur' || language === 'bn' ? 'indopak' : 'madani';
}

export const secondTranslationSetting = defineSetting(
  'secondTranslation',
  languageSchema.nullable(),
  null,
);
