import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HeroPanel, Notice, Row, Screen, Text } from '../../../ui';
import { useBestScore, useGameLabels } from '../common';
import { LEVEL_COUNT } from './ladder';
import { LadderArches } from './ladder-arches';
import { PointsLadder } from './points-ladder';
import type { QuizMode } from './quiz-round';

export function StartView({ onStart }: { onStart: (mode: QuizMode) => void }): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const gameLabels = useGameLabels();
  const bestScore = useBestScore('millionaire');
  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        label={t('practice.title')}
        onPress={() => onStart('practice')}
        style={{ flex: 1 }}
      />
      <Button label={t('start')} onPress={() => onStart('scored')} style={{ flex: 1 }} />
    </Row>
  );
  return (
    <Screen title={t('title')} footer={footer}>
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
      <Notice message={t('practice.rules')} />
      <PointsLadder />
    </Screen>
  );
}
