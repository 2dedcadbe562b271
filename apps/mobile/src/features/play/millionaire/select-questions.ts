import type { RandomSource } from '../../../ports/random-source';
import { shuffleItems, sortUnseenFirst } from '../common';
import { LEVELS } from './ladder';
import type { Question, QuestionOption } from './question-schema';

export interface ShuffledQuestion extends Question {
  options: QuestionOption[];
  answerIndex: number;
  /** The two options that 50:50 removes. */
  removableIndexes: number[];
}

export interface LevelQuestions {
  initial: ShuffledQuestion;
  /** Replaces `initial` when the player skips it. */
  replacement: ShuffledQuestion;
}

function shuffleOptions(question: Question, randomSource: RandomSource): ShuffledQuestion {
  const options = shuffleItems([question.answer, ...question.distractors], randomSource);
  const removableOptions = shuffleItems(question.distractors, randomSource).slice(0, 2);
  return {
    ...question,
    options,
    answerIndex: options.indexOf(question.answer),
    removableIndexes: removableOptions.map((option) => options.indexOf(option)),
  };
}

/** Makes every random choice of a round, so that its reducer needs no random source. */
export function selectQuestions(
  questions: readonly Question[],
  seenIds: readonly string[],
  randomSource: RandomSource,
): LevelQuestions[] {
  return LEVELS.map((level) => {
    const candidates = questions.filter((question) => question.level === level);
    const [initial, replacement] = sortUnseenFirst(candidates, seenIds, randomSource);
    if (!initial || !replacement) {
      throw new RangeError(
        `level ${level} must have >= 2 questions, received ${candidates.length}`,
      );
    }
    return {
      initial: shuffleOptions(initial, randomSource),
      replacement: shuffleOptions(replacement, randomSource),
    };
  });
}
