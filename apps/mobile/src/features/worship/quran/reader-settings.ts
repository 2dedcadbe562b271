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
