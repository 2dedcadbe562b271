import { localizedTextSchema } from '@companion/contracts/language';
import { sourceRefSchema } from '@companion/scripture/source-ref';
import { z } from 'zod';
import letters from './content/letters.json';
import marks from './content/marks.json';
import words from './content/words.json';

export const LESSON_KINDS = ['letters', 'marks', 'words'] as const;

const lessonItemSchema = z.strictObject({
  arabic: z.string().min(1),
  /** The name of a letter or mark, or how a word is read. */
  name: localizedTextSchema,
  /** How a letter or mark is pronounced, or what a word means. */
  description: localizedTextSchema,
  /** The verse that contains a word. */
  ref: sourceRefSchema.optional(),
});
export type LessonItem = z.infer<typeof lessonItemSchema>;

const lessonSchema = z.strictObject({
  /** Progress is saved under it. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  kind: z.enum(LESSON_KINDS),
  items: z.array(lessonItemSchema).min(2),
});
export type Lesson = z.infer<typeof lessonSchema>;

/** In teaching order. */
export const LESSONS = lessonSchema.array().parse([...letters, ...marks, ...words]);

export function listLessons(kind: Lesson['kind']): Lesson[] {
  return LESSONS.filter((lesson) => lesson.kind === kind);
}

export const LETTERS = listLessons('letters').flatMap(({ items }) => items);
export const WORDS = listLessons('words').flatMap(({ items }) => items);

/** A word of the Qur'an that begins with `letter`. Decomposition separates a hamza from its alif. */
export function findExampleWord(letter: string): LessonItem | undefined {
  return WORDS.find(({ arabic }) => arabic.normalize('NFD').startsWith(letter));
}
