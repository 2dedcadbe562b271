import { useState } from 'react';
import { z } from 'zod';
import { useDependencies } from '../../../ports/dependencies';
import type { HapticEffect } from '../../../ports/haptics';
import { defineSetting, useSetting } from '../../../services/preferences';
import { appendSeenId } from '../common';
import { listQuestions } from './question-packs';
import {
  createQuizRound,
  getCurrentQuestion,
  reduceQuizRound,
  type QuizAction,
  type QuizMode,
  type QuizRound,
} from './quiz-round';
import { selectQuestions } from './select-questions';

const seenQuestionIdsSetting = defineSetting('seenQuestionIds', z.array(z.string()), []);

interface MillionaireGame {
  /** Undefined before the first round. */
  round: QuizRound | undefined;
  /** Increases with each round that is started. */
  roundCount: number;
  startRound: (mode: QuizMode) => void;
  dispatch: (action: QuizAction) => void;
}

function getHapticEffect({ phase }: QuizRound): HapticEffect {
  if (phase.status !== 'answered') return 'selection';
  return phase.isCorrect ? 'success' : 'error';
}

export function useMillionaire(): MillionaireGame {
  const { haptics, randomSource } = useDependencies();
  const [seenIds, setSeenIds] = useSetting(seenQuestionIdsSetting);
  const [round, setRound] = useState<QuizRound>();
  const [roundCount, setRoundCount] = useState(0);

  function updateRound(nextRound: QuizRound): void {
    if (nextRound === round) return;
    setRound(nextRound);
    haptics.playEffect(getHapticEffect(nextRound));
    const { id } = getCurrentQuestion(nextRound);
    if (id !== seenIds.at(-1)) setSeenIds(appendSeenId(seenIds, id));
  }

  function startRound(mode: QuizMode): void {
    setRoundCount(roundCount + 1);
    updateRound(createQuizRound(selectQuestions(listQuestions(), seenIds, randomSource), mode));
  }

  function dispatchAction(action: QuizAction): void {
    if (round) updateRound(reduceQuizRound(round, action));
  }

  return { round, roundCount, startRound, dispatch: dispatchAction };
}
