import { localizedTextSchema } from '@companion/contracts/language';
import { schoolSchema } from '@companion/contracts/school';
import { z } from 'zod';
import { createPositionSchema } from '../position';

const idSchema = z.string().min(1);

const illustrationIdSchema = z.enum([
  'standing',
  'hands-to-ears',
  'hands-to-shoulders',
  'hands-below-chest',
  'hands-below-navel',
  'hands-below-navel-or-on-chest',
  'supplicating',
  'bowing',
  'prostrating',
  'sitting-on-foot',
  'sitting-on-ground',
  'pointing-on-foot',
  'pointing-on-ground',
  'salam-both-sides',
  'salam-right',
  'ewer',
  'wash-hands',
  'rinse-mouth',
  'rinse-nose',
  'wash-face',
  'wash-arms',
  'wipe-head',
  'wipe-ears',
  'wash-feet',
  'shower-head',
  'shower-body',
  'earth',
  'strike-earth',
  'dust-face',
  'dust-arms',
  'dust-hands',
  'bier',
  'book',
  'lantern',
  'mosque',
  'ihram',
  'kaaba',
  'tawaf',
  'safa-and-marwa',
  'scissors',
]);
export type IllustrationId = z.infer<typeof illustrationIdSchema>;

/** Another guide or screen that a step offers to open. */
const linkSchema = z.enum(['wudu', 'ghusl', 'fajr', 'qibla', 'after-prayer']);
export type GuideLink = z.infer<typeof linkSchema>;

/** Absent when all four schools share the step or the words. */
const schoolsSchema = z.array(schoolSchema).min(1).optional();

const schoolIllustrationsSchema = z
  .strictObject({
    hanafi: illustrationIdSchema,
    maliki: illustrationIdSchema,
    shafii: illustrationIdSchema,
    hanbali: illustrationIdSchema,
  })
  .partial();

export const guideStepSchema = z.strictObject({
  id: idSchema,
  title: localizedTextSchema,
  text: localizedTextSchema,
  illustrations: schoolIllustrationsSchema.extend({ default: illustrationIdSchema }),
  refs: z.array(idSchema),
  recitations: z.array(
    z.strictObject({
      supplicationId: idSchema,
      count: z.int().positive().default(1),
      schools: schoolsSchema,
      /** Replaces the words for a user of `school`. The view of all four schools omits it. */
      variant: z.strictObject({ school: schoolSchema, supplicationId: idSchema }).optional(),
    }),
  ),
  /** The library's topics whose positions the step shows, so that the two cannot disagree. */
  topicIds: z.array(idSchema),
  /** What no topic states. */
  positions: z.partialRecord(schoolSchema, createPositionSchema(localizedTextSchema)).optional(),
  link: linkSchema.optional(),
});
export type GuideStep = z.infer<typeof guideStepSchema>;

/** One occurrence of a step in a guide, with what is particular to that occurrence. */
const stepUsageSchema = z.strictObject({
  stepId: idSchema,
  schools: schoolsSchema,
  /** A supplication's ID. It is recited after the step's own words. */
  surahId: idSchema.optional(),
  illustrations: schoolIllustrationsSchema.optional(),
  link: linkSchema.optional(),
});
export type StepUsage = z.infer<typeof stepUsageSchema>;

export const GUIDE_GROUPS = ['start', 'purification', 'daily', 'occasions'] as const;

export const guideSchema = z.strictObject({
  id: z.enum([
    'new-muslim',
    'wudu',
    'ghusl',
    'tayammum',
    'fajr',
    'dhuhr',
    'asr',
    'maghrib',
    'isha',
    'witr',
    'funeral',
    'eid',
    'umrah',
  ]),
  group: z.enum(GUIDE_GROUPS),
  title: localizedTextSchema,
  summary: localizedTextSchema,
  sections: z.array(
    z.strictObject({ rakahNumber: z.int().positive().optional(), steps: z.array(stepUsageSchema) }),
  ),
});
export type Guide = z.infer<typeof guideSchema>;
export type GuideId = Guide['id'];
