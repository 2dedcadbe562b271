import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';

const setProgressSchema = z.object({
  /** Equals `entryCount` when the set is complete. */
  entryIndex: z.int().nonnegative(),
  entryCount: z.int().positive(),
  /** How often the current entry has been said. */
  repeatCount: z.int().nonnegative(),
});
export type SetProgress = z.infer<typeof setProgressSchema>;

/** The ref is a daily set's ID. It expires within hours, so a backup has no use for it. */
export const setProgressKind = defineRecordKind({
  name: 'adhkarProgress',
  schema: setProgressSchema,
  isDeviceOnly: true,
});

const tasbihSchema = z.object({
  count: z.int().nonnegative(),
  /** Null counts without rounds. */
  roundLength: z.int().positive().nullable(),
});
export type Tasbih = z.infer<typeof tasbihSchema>;

export const tasbihKind = defineRecordKind({ name: 'tasbih', schema: tasbihSchema });
