import type { OptionStatus } from '../common';
import { getLevelPoints, getSafePoints, LEVEL_COUNT } from './ladder';
import type { LevelQuestions, ShuffledQuestion } from './select-questions';

export const LIFELINES = ['fiftyFifty', 'hint', 'skip'] as const;
export type Lifeline = (typeof LIFELINES)[number];

/** A practice round has no points, and continues after a wrong answer. */
export type QuizMode = 'scored' | 'practice';

export type QuizOutcome = 'won' | 'lost' | 'stopped';

type QuizPhase =
  | { status: 'asking'; selectedIndex?: number }
  | { status: 'answered'; selectedIndex: number; isCorrect: boolean }
  | { status: 'finished'; outcome: QuizOutcome };

export interface QuizRound {
  mode: QuizMode;
  levelQuestions: LevelQuestions[];
  level: number;
  correctCount: number;
  missedQuestions: ShuffledQuestion[];
  /** The points that the player keeps if the round ends now. */
  score: number;
  /** The ID of the question on which each used lifeline was used. */
  lifelineQuestionIds: Partial<Record<Lifeline, string>>;
  phase: QuizPhase;
}

export type QuizAction =
  | { type: 'selectOption'; optionIndex: number }
  | { type: 'confirmAnswer' }
  | { type: 'applyLifeline'; lifeline: Lifeline }
  | { type: 'advanceLevel' }
  | { type: 'finishRound' };

export function createQuizRound(levelQuestions: LevelQuestions[], mode: QuizMode): QuizRound {
  return {
    mode,
    levelQuestions,
    level: 1,
    correctCount: 0,
    missedQuestions: [],
    score: 0,
    lifelineQuestionIds: {},
    phase: { status: 'asking' },
  };
}

export function getCurrentQuestion(round: QuizRound): ShuffledQuestion {
  const questions = round.levelQuestions[round.level - 1];
  if (!questions) throw new RangeError(`level must be 1-${LEVEL_COUNT}, received ${round.level}`);
  const isSkipped = round.lifelineQuestionIds.skip === questions.initial.id;
  return isSkipped ? questions.replacement : questions.initial;
}

export function isLifelineUsed(round: QuizRound, lifeline: Lifeline): boolean {
  return round.lifelineQuestionIds[lifeline] !== undefined;
}

/** Whether `lifeline` was used on the current question. */
export function isLifelineActive(round: QuizRound, lifeline: Lifeline): boolean {
  return round.lifelineQuestionIds[lifeline] === getCurrentQuestion(round).id;
}

export function hasNextLevel({ mode, phase, level }: QuizRound): boolean {
  return (
    phase.status === 'answered' && (phase.isCorrect || mode === 'practice') && level < LEVEL_COUNT
  );
}

export function getOptionStatus(round: QuizRound, optionIndex: number): OptionStatus {
  const { phase } = round;
  const { answerIndex, removableIndexes } = getCurrentQuestion(round);
  if (isLifelineActive(round, 'fiftyFifty') && removableIndexes.includes(optionIndex))
    return 'removed';
  if (phase.status === 'asking' && optionIndex === phase.selectedIndex) return 'selected';
  if (phase.status === 'answered' && optionIndex === answerIndex) return 'correct';
  if (phase.status === 'answered' && optionIndex === phase.selectedIndex) return 'wrong';
  return 'idle';
}

function selectOption(round: QuizRound, optionIndex: number): QuizRound {
  if (round.phase.status !== 'asking' || getOptionStatus(round, optionIndex) !== 'idle')
    return round;
  return { ...round, phase: { status: 'asking', selectedIndex: optionIndex } };
}

function computeScore({ mode, level, correctCount }: QuizRound, isCorrect: boolean): number {
  if (mode === 'practice') return 0;
  return isCorrect ? getLevelPoints(level) : getSafePoints(correctCount);
}

function confirmAnswer(round: QuizRound): QuizRound {
  if (round.phase.status !== 'asking' || round.phase.selectedIndex === undefined) return round;
  const { selectedIndex } = round.phase;
  const question = getCurrentQuestion(round);
  const isCorrect = selectedIndex === question.answerIndex;
  return {
    ...round,
    correctCount: isCorrect ? round.correctCount + 1 : round.correctCount,
    missedQuestions: isCorrect ? round.missedQuestions : [...round.missedQuestions, question],
    score: computeScore(round, isCorrect),
    phase: { status: 'answered', selectedIndex, isCorrect },
  };
}

function applyLifeline(round: QuizRound, lifeline: Lifeline): QuizRound {
  if (round.phase.status !== 'asking' || isLifelineUsed(round, lifeline)) return round;
  return {
    ...round,
    lifelineQuestionIds: { ...round.lifelineQuestionIds, [lifeline]: getCurrentQuestion(round).id },
    // 50:50 and skip change the options, so they clear the selection.
    phase: lifeline === 'hint' ? round.phase : { status: 'asking' },
  };
}

function advanceLevel(round: QuizRound): QuizRound {
  if (!hasNextLevel(round)) return round;
  return { ...round, level: round.level + 1, phase: { status: 'asking' } };
}

function getOutcome({ phase, correctCount }: QuizRound): QuizOutcome {
  if (phase.status === 'finished') return phase.outcome;
  if (phase.status === 'answered' && !phase.isCorrect) return 'lost';
  return correctCount === LEVEL_COUNT ? 'won' : 'stopped';
}

export function reduceQuizRound(round: QuizRound, action: QuizAction): QuizRound {
  switch (action.type) {
    case 'selectOption':
      return selectOption(round, action.optionIndex);
    case 'confirmAnswer':
      return confirmAnswer(round);
    case 'applyLifeline':
      return applyLifeline(round, action.lifeline);
    case 'advanceLevel':
      return advanceLevel(round);
    case 'finishRound':
      return { ...round, phase: { status: 'finished', outcome: getOutcome(round) } };
  }
}
