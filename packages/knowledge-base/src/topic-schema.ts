import type { Language } from '@companion/contracts/language';
import { mapSchools, SCHOOLS, schoolSchema } from '@companion/contracts/school';
import { hadithRefSchema, quranRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';
import { createPositionSchema } from './position';

/** The names of the files in content/topics, in the order in which the library lists them. */
export const SUBJECTS = [
  'belief',
  'purification',
  'menstruation',
  'prayer',
  'fasting',
  'zakat',
  'hajj',
  'travel',
  'food',
  'medicine',
  'body',
  'dress',
  'relationships',
  'marriage',
  'divorce',
  'family',
  'trade',
  'inheritance',
  'society',
  'oaths',
  'rites',
  'funerals',
  'character',
  'history',
  'sayings',
] as const;
export type Subject = (typeof SUBJECTS)[number];

const textSchema = z.string().trim().min(1);

const commonFields = {
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  title: textSchema,
  /** Variants of the question, as people type them. The topic must answer each one. */
  questions: z.array(textSchema).min(1),
  summary: textSchema,
  quranRefs: z.array(quranRefSchema),
  hadithRefs: z.array(hadithRefSchema),
  needsReferral: z.boolean(),
};

/** The format of each file in content/topics. */
export const topicFileSchema = z.array(
  z.discriminatedUnion('kind', [
    z.strictObject({
      ...commonFields,
      kind: z.enum(['classical', 'modern']),
      positions: z.record(schoolSchema, createPositionSchema(textSchema)),
      /** True when the four schools give the same ruling on the main question. */
      isAgreed: z.boolean().optional(),
    }),
    // Belief, history and character, on which the schools of law have no positions.
    z.strictObject({
      ...commonFields,
      kind: z.literal('belief'),
      positions: z.never().optional(),
      isAgreed: z.never().optional(),
    }),
  ]),
);

/** In English. Model-written from the cited manuals; no scholar has reviewed it. */
export type Topic = z.infer<typeof topicFileSchema>[number] & { subject: Subject };

const topicTextSchema = z.strictObject({
  title: textSchema,
  questions: z.array(textSchema).min(1),
  summary: textSchema,
  positions: z.record(schoolSchema, textSchema).optional(),
});
/** The wording of a topic in one language. */
export type TopicText = z.infer<typeof topicTextSchema>;

/** The format of each file in content/translations/<language>, keyed by topic ID. */
export const translationFileSchema = z.record(
  z.string(),
  topicTextSchema.extend({
    /** Identifies the English text that was translated. */
    sourceHash: z.string(),
  }),
);
export type TopicTranslation = z.infer<typeof translationFileSchema>[string];

export type LocalizedTopic = Topic & {
  text: TopicText;
  /** The language of `text`: English when the topic has no current translation. */
  language: Language;
};

export function listTopicRefs({ quranRefs, hadithRefs }: Topic): string[] {
  return [...quranRefs, ...hadithRefs];
}

export function getEnglishText({ title, questions, summary, positions }: Topic): TopicText {
  return {
    title,
    questions,
    summary,
    positions: positions && mapSchools((school) => positions[school].text),
  };
}

/** `translations` holds the texts in `language` by topic ID. */
export function localizeTopic(
  topic: Topic,
  language: Language,
  translations: Record<string, TopicText>,
): LocalizedTopic {
  const text = translations[topic.id];
  return text
    ? { ...topic, text, language }
    : { ...topic, text: getEnglishText(topic), language: 'en' };
}

/** The summary, then the positions in the order of SCHOOLS. */
export function listBodyTexts({ summary, positions }: TopicText): string[] {
  return [summary, ...(positions ? SCHOOLS.map((school) => positions[school]) : [])];
}
