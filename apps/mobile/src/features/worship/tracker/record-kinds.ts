import { PRAYER_NAMES } from '@companion/prayer/prayer-names';
import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';

/** By ISO date: the prayers that the user marked. */
export const trackerDayKind = defineRecordKind({
  name: 'trackerDay',
  schema: z.array(z.enum(PRAYER_NAMES)),
  mergeValues: (olderNames, newerNames) => [...new Set([...olderNames, ...newerNames])],
});

/** By the ISO date of its first day. `lastDate` is null while the pause lasts. */
export const trackerPauseKind = defineRecordKind({
  name: 'trackerPause',
  schema: z.object({ lastDate: z.iso.date().nullable() }),
});

/** More than a lifetime of days. */
export const MAX_MAKE_UP_COUNT = 40_000;

/** By prayer name, or `fast`: how many remain to be made up. */
export const makeUpCountKind = defineRecordKind({
  name: 'makeUpCount',
  schema: z.int().min(0).max(MAX_MAKE_UP_COUNT),
});
