import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GameResult, useSavedScore } from '../common';
import { LEVEL_COUNT, listPassedSafeLevels } from './ladder';
import { isLifelineUsed, LIFELINES, type QuizOutcome, type QuizRound } from './quiz-round';

interface ResultViewProps {
  round: QuizRound;
  outcome: QuizOutcome;
  onPlayAgain: () => void;
}

export function ResultView({ round, outcome, onPlayAgain }: ResultViewProps): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const savedScore = useSavedScore({
    game: 'millionaire',
    level: round.correctCount,
    score: round.score,
    isComplete: true,
  });
  const usedLifelines = LIFELINES.filter((lifeline) => isLifelineUsed(round, lifeline));
  return (
    <GameResult
      savedScore={savedScore}
      screenTitle={t('title')}
      headline={t(`outcomes.${outcome}`)}
      statistics={[
        {
          label: t('correctAnswers'),
          value: t('ratio', { value: round.correctCount, total: LEVEL_COUNT }),
        },
        {
          label: t('lifelinesUsed'),
          value: t('ratio', { value: usedLifelines.length, total: LIFELINES.length }),
        },
      ]}
      starCount={listPassedSafeLevels(round.correctCount).length}
      onPlayAgain={onPlayAgain}
    />
  );
}
