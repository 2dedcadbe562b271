import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';

/** The ref is the surah's number. */
export const completedSurahKind = defineRecordKind({
  name: 'completedSurah',
  schema: z.object({}),
});
