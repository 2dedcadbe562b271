import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';

const storyProgressSchema = z.object({
  /** The index of the page at which the story opens. */
  page: z.int().min(0),
  /** Stays true when the story is read again. */
  finished: z.boolean(),
});

export interface StoryProgress extends z.infer<typeof storyProgressSchema> {
  storyId: string;
}

/** The ref is the story's ID. */
export const storyProgressKind = defineRecordKind({
  name: 'storyProgress',
  schema: storyProgressSchema,
  mergeValues: (older, newer) => ({ ...newer, finished: older.finished || newer.finished }),
});
