import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HeroPanel, Screen, Text } from '../../../ui';
import { useBestScore, useGameLabels } from '../common';
import { LEVEL_COUNT } from './ladder';
import { LadderArches } from './ladder-arches';
import { PointsLadder } from './points-ladder';

export function StartView({ onStart }: { onStart: () => void }): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const gameLabels = useGameLabels();
  const bestScore = useBestScore('millionaire');
  return (
    <Screen title={t('title')} footer={<Button label={t('start')} onPress={onStart} />}>
      <HeroPanel>
        <LadderArches correctCount={LEVEL_COUNT} height={84} />
        <Text role="heading" variant="heading" color="onHero" isCentered>
          {t('tagline')}
        </Text>
        {bestScore && (
          <Text color="onHeroMuted" isCentered>
            {gameLabels.formatBestScore(bestScore.score)}
          </Text>
        )}
      </HeroPanel>
      <PointsLadder />
    </Screen>
  );
}
