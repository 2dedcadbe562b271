import type { RandomSource } from '../../../ports/random-source';
import { shuffleItems } from '../common';
import type { Lesson, LessonItem } from './lessons';
import { getLetterForms } from './letter-forms';

const DISTRACTOR_COUNT = 2;
const TWO_STAR_SHARE = 2 / 3;

export interface Exercise {
  /** The text to recognize: the item itself, or a joined form of a letter. */
  arabic: string;
  item: LessonItem;
  distractors: LessonItem[];
}

/** Asks for every item once, and then for every letter again in its joined form. */
export function createExercises({ kind, items }: Lesson, randomSource: RandomSource): Exercise[] {
  function createSeries(getArabic: (item: LessonItem) => string): Exercise[] {
    return shuffleItems(items, randomSource).map((item) => {
      const otherItems = items.filter((otherItem) => otherItem !== item);
      const distractors = shuffleItems(otherItems, randomSource).slice(0, DISTRACTOR_COUNT);
      return { arabic: getArabic(item), item, distractors };
    });
  }

  const exercises = createSeries(({ arabic }) => arabic);
  if (kind !== 'letters') return exercises;
  return [...exercises, ...createSeries(({ arabic }) => getLetterForms(arabic).medial)];
}

/** Finishing a lesson always earns the first star. */
export function computeLessonStars(correctCount: number, exerciseCount: number): number {
  if (correctCount === exerciseCount) return 3;
  return correctCount / exerciseCount >= TWO_STAR_SHARE ? 2 : 1;
}
