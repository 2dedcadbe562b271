import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HeroPanel, Rosette, Screen, Text } from '../../ui';
import { StatisticsRow } from './statistics-row';
import { useBestScore } from './use-best-score';
import { useSavedScore, type RoundScore } from './use-saved-score';

interface GameResultProps extends RoundScore {
  screenTitle: string;
  headline: string;
  /** Figures of the round, such as moves and time. */
  statistics?: { label: string; value: string }[];
  onPlayAgain: () => void;
  /** Drawn below the score. */
  children?: ReactNode;
}

/** The screen that ends a round. Mounting it saves the score. */
export function GameResult({
  screenTitle,
  headline,
  statistics = [],
  onPlayAgain,
  children,
  ...roundScore
}: GameResultProps): ReactNode {
  const { t } = useTranslation('games');
  const savedScore = useSavedScore(roundScore);
  const bestScore = useBestScore(roundScore.game);
  return (
    <Screen title={screenTitle} footer={<Button label={t('playAgain')} onPress={onPlayAgain} />}>
      <HeroPanel>
        <Rosette icon={Trophy} />
        <Text role="heading" variant="title" color="onHero" isCentered>
          {headline}
        </Text>
        <Text variant="display" color="onHero" isCentered>
          {t('points', { score: roundScore.score })}
        </Text>
        {bestScore && (
          <Text color="onHeroMuted" isCentered>
            {bestScore.id === savedScore.id ? t('newBest') : t('best', { score: bestScore.score })}
          </Text>
        )}
      </HeroPanel>
      {savedScore.hasFailed && <Button label={t('common:retry')} onPress={savedScore.retrySave} />}
      <StatisticsRow statistics={statistics} />
      {children}
    </Screen>
  );
}
