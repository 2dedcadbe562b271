import { z } from 'zod';
import { defineRecordKind } from '../../../database/records';

/** The most stars that a lesson has earned. The ref is the lesson's ID. */
export const lessonStarsKind = defineRecordKind({
  name: 'letterLessonStars',
  schema: z.int().min(1).max(3),
  mergeValues: (older, newer) => Math.max(older, newer),
});
