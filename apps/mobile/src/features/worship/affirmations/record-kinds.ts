import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';

/** The ref is the affirmation's ID. */
export const favouriteAffirmationKind = defineRecordKind({
  name: 'favouriteAffirmation',
  schema: z.object({}),
});
