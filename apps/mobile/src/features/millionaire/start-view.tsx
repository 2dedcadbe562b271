import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HeroPanel, Screen, Text } from '../../ui';
import { useBestScore } from '../games';
import { LEVEL_COUNT } from './ladder';
import { LadderArches } from './ladder-arches';
import { PointsLadder } from './points-ladder';

export function StartView({ onStart }: { onStart: () => void }): ReactNode {
  const { t } = useTranslation('millionaire');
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
            {t('games:best', { score: bestScore.score })}
          </Text>
        )}
      </HeroPanel>
      <PointsLadder />
    </Screen>
  );
}
