import type { ReactNode } from 'react';
import { useSavedScore } from '../common';
import { PracticeResultView } from './practice-result-view';
import { QuestionView } from './question-view';
import type { QuizAction, QuizMode, QuizRound } from './quiz-round';
import { ResultView } from './result-view';
import { StartView } from './start-view';
import { useMillionaire } from './use-millionaire';

interface RoundViewProps {
  round: QuizRound;
  dispatch: (action: QuizAction) => void;
  onStart: (mode: QuizMode) => void;
}

function RoundView({ round, dispatch, onStart }: RoundViewProps): ReactNode {
  const { mode, phase, correctCount, score } = round;
  const savedScore = useSavedScore({
    game: 'millionaire',
    level: correctCount,
    score,
    // The player may stop after any correct answer, so closing the app keeps the points too.
    isComplete: mode === 'scored' && correctCount > 0,
  });

  if (phase.status !== 'finished') return <QuestionView round={round} dispatch={dispatch} />;
  if (mode === 'practice') return <PracticeResultView round={round} onStart={onStart} />;
  return (
    <ResultView round={round} outcome={phase.outcome} savedScore={savedScore} onStart={onStart} />
  );
}

export function MillionaireScreen(): ReactNode {
  const { round, roundCount, startRound, dispatch } = useMillionaire();

  if (!round) return <StartView onStart={startRound} />;
  return <RoundView key={roundCount} round={round} dispatch={dispatch} onStart={startRound} />;
}
