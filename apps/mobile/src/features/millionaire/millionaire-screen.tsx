import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GameResult } from '../games';
import { LEVEL_COUNT, listPassedSafeLevels } from './ladder';
import { QuestionView } from './question-view';
import { isLifelineUsed, LIFELINES } from './quiz-round';
import { StartView } from './start-view';
import { useMillionaire } from './use-millionaire';

export function MillionaireScreen(): ReactNode {
  const { t } = useTranslation('millionaire');
  const { round, startRound, dispatch } = useMillionaire();

  if (!round) return <StartView onStart={startRound} />;
  if (round.phase.status !== 'finished') return <QuestionView round={round} dispatch={dispatch} />;

  const usedLifelines = LIFELINES.filter((lifeline) => isLifelineUsed(round, lifeline));
  return (
    <GameResult
      game="millionaire"
      level={round.correctCount}
      score={round.score}
      screenTitle={t('title')}
      headline={t(`outcomes.${round.phase.outcome}`)}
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
      onPlayAgain={startRound}
    />
  );
}
