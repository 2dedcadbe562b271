import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GameResult, type SavedScore } from '../common';
import { LEVEL_COUNT, listPassedSafeLevels } from './ladder';
import {
  isLifelineUsed,
  LIFELINES,
  type QuizMode,
  type QuizOutcome,
  type QuizRound,
} from './quiz-round';

interface ResultViewProps {
  round: QuizRound;
  outcome: QuizOutcome;
  savedScore: SavedScore;
  onStart: (mode: QuizMode) => void;
}

export function ResultView({ round, outcome, savedScore, onStart }: ResultViewProps): ReactNode {
  const { t } = useTranslation('play/millionaire');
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
      onPlayAgain={() => onStart('scored')}
      secondaryAction={{ label: t('practice.title'), onPress: () => onStart('practice') }}
    />
  );
}
