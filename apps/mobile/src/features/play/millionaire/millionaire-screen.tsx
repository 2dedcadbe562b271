import type { ReactNode } from 'react';
import { QuestionView } from './question-view';
import { ResultView } from './result-view';
import { StartView } from './start-view';
import { useMillionaire } from './use-millionaire';

export function MillionaireScreen(): ReactNode {
  const { round, startRound, dispatch } = useMillionaire();

  if (!round) return <StartView onStart={startRound} />;
  if (round.phase.status !== 'finished') return <QuestionView round={round} dispatch={dispatch} />;
  return <ResultView round={round} outcome={round.phase.outcome} onPlayAgain={startRound} />;
}
