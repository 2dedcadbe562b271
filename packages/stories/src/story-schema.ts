import { localizedTextSchema } from '@companion/contracts/language';
import { z } from 'zod';
import { sceneSchema } from './scene-schema';

/** One entry of content/catalog.json: what the library shows without loading any page. */
export const storySchema = z.strictObject({
  id: z.string().min(1),
  name: localizedTextSchema,
  /** Absent when `name` ends with the ligature ﷺ. */
  honorific: localizedTextSchema.optional(),
  title: localizedTextSchema,
  pageCount: z.int().positive(),
  cover: sceneSchema,
});
export type Story = z.infer<typeof storySchema>;

const sourceSchema = z.strictObject({
  ref: z.string(),
  /** Words of the source's English text, by which content verification confirms `ref`. */
  searchTerms: z.array(z.string().min(1)).min(1),
});

/** One entry of a file in content/pages. */
export const storyPageSchema = z.strictObject({
  text: localizedTextSchema,
  sources: z.array(sourceSchema).min(1),
  scene: sceneSchema,
});
export type StoryPage = z.infer<typeof storyPageSchema>;

/** One entry of a story's list in content/questions.json. */
export const storyQuestionSchema = z.strictObject({
  source: sourceSchema,
  prompt: localizedTextSchema,
  answer: localizedTextSchema,
  distractors: z.array(localizedTextSchema).length(2),
});
export type StoryQuestion = z.infer<typeof storyQuestionSchema>;
